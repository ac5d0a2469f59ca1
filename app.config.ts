import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';
import { withGradleProperties } from 'expo/config-plugins';

import { BRAND_COLORS } from './domain/brand';
import { version } from './package.json';

const PERMISSION_TEXTS = {
  en: {
    NSCameraUsageDescription: 'Mimoza uses the camera to scan tickets at the door.',
    NSCalendarsUsageDescription: 'Mimoza adds the events you choose to your calendar.',
    NSCalendarsWriteOnlyAccessUsageDescription: 'Mimoza adds the events you choose to your calendar.',
    NSFaceIDUsageDescription: 'Mimoza uses Face ID to unlock the app.',
  },
  tr: {
    NSCameraUsageDescription: 'Mimoza, kapıda biletleri okutmak için kamerayı kullanır.',
    NSCalendarsUsageDescription: 'Mimoza, seçtiğin etkinlikleri takvimine ekler.',
    NSCalendarsWriteOnlyAccessUsageDescription: 'Mimoza, seçtiğin etkinlikleri takvimine ekler.',
    NSFaceIDUsageDescription: 'Mimoza, uygulamanın kilidini açmak için Face ID kullanır.',
  },
};

/** Android's default of 6 MB is too little for a large guest list with its unsynced scans. */
function raiseStorageLimit(config: ExpoConfig): ExpoConfig {
  const key = 'AsyncStorage_db_size_in_MB';
  return withGradleProperties(config, (gradleConfig) => ({
    ...gradleConfig,
    modResults: [
      ...gradleConfig.modResults.filter((item) => !('key' in item && item.key === key)),
      { type: 'property', key, value: '50' },
    ],
  }));
}

export function createAppConfig(assetDirectory: string): ExpoConfig {
  const applicationId = process.env.APPLICATION_ID ?? 'club.mimoza.app';
  const linkOrigin = process.env.EXPO_PUBLIC_LINK_ORIGIN;
  const linkHosts = linkOrigin ? [new URL(linkOrigin).host] : [];

  return raiseStorageLimit({
    name: 'Mimoza',
    slug: 'mimoza',
    version,
    scheme: ['mimoza', 'app'],
    orientation: 'portrait',
    userInterfaceStyle: 'dark',
    backgroundColor: BRAND_COLORS.background,
    primaryColor: BRAND_COLORS.accent,
    icon: `${assetDirectory}/icon.png`,
    locales: { en: { ios: PERMISSION_TEXTS.en }, tr: { ios: PERMISSION_TEXTS.tr } },
    ios: {
      bundleIdentifier: applicationId,
      associatedDomains: linkHosts.flatMap((host) => [`applinks:${host}`, `webcredentials:${host}`]),
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        ...PERMISSION_TEXTS.en,
        CFBundleAllowMixedLocalizations: true,
        LSApplicationQueriesSchemes: ['comgooglemaps', 'yandexmaps', 'waze', 'citymapper'],
      },
    },
    android: {
      package: applicationId,
      // A backup would copy cached tickets and messages off the device.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: `${assetDirectory}/mark.png`,
        monochromeImage: `${assetDirectory}/mark.png`,
        backgroundColor: BRAND_COLORS.plumDark,
      },
      intentFilters: linkHosts.map((host) => ({
        action: 'VIEW',
        autoVerify: true,
        category: ['BROWSABLE', 'DEFAULT'],
        data: ['/event/', '/join', '/recover'].map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
      })),
      blockedPermissions: [
        'ACCESS_WIFI_STATE',
        'READ_EXTERNAL_STORAGE',
        'READ_MEDIA_IMAGES',
        'RECEIVE_BOOT_COMPLETED',
        'RECORD_AUDIO',
        'SYSTEM_ALERT_WINDOW',
        'WRITE_EXTERNAL_STORAGE',
        'WRITE_SETTINGS',
      ].map((name) => `android.permission.${name}`),
    },
    web: { favicon: `${assetDirectory}/icon.png` },
    plugins: [
      [
        'expo-splash-screen',
        { image: `${assetDirectory}/mark.png`, imageWidth: 200, backgroundColor: BRAND_COLORS.background },
      ],
      ['expo-localization', { supportedLocales: ['en', 'tr'] }],
      ['expo-camera', { microphonePermission: false, recordAudioAndroid: false }],
      ['expo-calendar', { writeOnlyAccess: true, remindersPermission: false }],
      ['expo-image-picker', { photosPermission: false, microphonePermission: false }],
      [
        'expo-notifications',
        { icon: `${assetDirectory}/notification.png`, color: BRAND_COLORS.accent, defaultChannel: 'default' },
      ],
      'expo-local-authentication',
      'expo-secure-store',
      '@react-native-community/datetimepicker',
    ],
  });
}

export default createAppConfig('./assets');
