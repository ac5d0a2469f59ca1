import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { beforeAll, expect, test } from 'vitest';

import { EXPO_COMMAND, EXPO_ENV } from '@dev/stack/webApp';

const APPLICATION_ID = 'com.example.club';
const LINK_HOST = 'links.club.example';
const projectDirectory = mkdtempSync(path.join(tmpdir(), 'mimoza-prebuild-'));

function readOutput(filePath: string) {
  return readFileSync(path.join(projectDirectory, filePath), 'utf8');
}

function listMatches(text: string, pattern: RegExp) {
  return [...text.matchAll(pattern)].map(([, value]) => value!).sort();
}

beforeAll(() => {
  for (const name of ['package.json', 'app.config.ts', 'assets', 'domain'])
    cpSync(name, path.join(projectDirectory, name), { recursive: true });
  symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
  execFileSync(EXPO_COMMAND, ['prebuild', '--no-install'], {
    cwd: projectDirectory,
    env: { ...process.env, ...EXPO_ENV, APPLICATION_ID, EXPO_PUBLIC_LINK_ORIGIN: `https://${LINK_HOST}` },
  });
  return () => rmSync(projectDirectory, { recursive: true });
});

test('iOS has the identifier, schemes, map app queries and associated domains', () => {
  expect(readOutput('ios/Mimoza.xcodeproj/project.pbxproj')).toMatch(
    /PRODUCT_BUNDLE_IDENTIFIER = "?com\.example\.club"?;/,
  );
  expect(listMatches(readOutput('ios/Mimoza/Info.plist'), /<string>(.*?)</g)).toEqual(
    expect.arrayContaining(['mimoza', 'app', 'comgooglemaps', 'yandexmaps', 'waze', 'citymapper']),
  );
  expect(listMatches(readOutput('ios/Mimoza/Mimoza.entitlements'), /<string>(\w+:.*?)</g)).toEqual([
    `applinks:${LINK_HOST}`,
    `webcredentials:${LINK_HOST}`,
  ]);
});

test('iOS declares only the permissions in use, each in both languages', () => {
  const expectedKeys = [
    'NSCalendarsUsageDescription',
    'NSCalendarsWriteOnlyAccessUsageDescription',
    'NSCameraUsageDescription',
    'NSFaceIDUsageDescription',
  ];
  const declaredKeys = listMatches(readOutput('ios/Mimoza/Info.plist'), /<key>(NS\w+UsageDescription)</g);
  // expo-dev-client adds the local network key, and a build phase that removes it from release builds.
  expect(declaredKeys.filter((key) => key !== 'NSLocalNetworkUsageDescription')).toEqual(expectedKeys);

  const [englishText, turkishText] = ['en', 'tr'].map((locale) =>
    readOutput(`ios/Mimoza/Supporting/${locale}.lproj/InfoPlist.strings`),
  );
  expect(listMatches(englishText!, /(NS\w+)/g)).toEqual(expectedKeys);
  expect(listMatches(turkishText!, /(NS\w+)/g)).toEqual(expectedKeys);
  expect(turkishText).toContain('kamerayı');
});

test('Android has the identifier, schemes and verified links', () => {
  const manifest = readOutput('android/app/src/main/AndroidManifest.xml');
  expect(readOutput('android/app/build.gradle')).toContain(`applicationId '${APPLICATION_ID}'`);
  expect(listMatches(manifest, /android:scheme="(.*?)"/g)).toEqual(expect.arrayContaining(['mimoza', 'app']));
  expect(manifest).toMatch(
    /autoVerify="true"[^]*?android:host="links\.club\.example" android:pathPrefix="\/event\/"/,
  );
});

test('Android has room for large guest lists', () => {
  expect(readOutput('android/gradle.properties')).toContain('AsyncStorage_db_size_in_MB=50');
});

test('Android keeps only the permissions in use, counting those that libraries merge in', () => {
  const manifest = readOutput('android/app/src/main/AndroidManifest.xml');
  const libraryManifests = execFileSync('sh', [
    '-c',
    'cat node_modules/*/android/src/main/AndroidManifest.xml',
  ]).toString();
  const removedNames = listMatches(manifest, /android\.permission\.(\w+)"[^>]*tools:node="remove"/g);
  const requestedNames = listMatches(
    manifest + libraryManifests,
    /<uses-permission\s[^>]*android\.permission\.(\w+)"/g,
  );
  expect([...new Set(requestedNames)].filter((name) => !removedNames.includes(name))).toEqual([
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    // expo-screen-capture, which hides a locked app in the app switcher, needs this at start-up.
    'DETECT_SCREEN_CAPTURE',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'READ_CALENDAR',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
    'WRITE_CALENDAR',
  ]);
});
