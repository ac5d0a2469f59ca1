import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { AppFrame } from '@/components/AppFrame';
import { ErrorBoundary } from '@/components/ErrorBoundary';
import { initializeTranslations } from '@/i18n';
import { runAfterPaint } from '@/lib/afterPaint';
import { watchNetwork } from '@/lib/connection';
import { getLocale, watchLocale } from '@/lib/locale';
import { runInBackground } from '@/lib/logging';
import { setServices, type AppServices } from '@/lib/services';
import { watchSession } from '@/lib/session/watchSession';
import { loadDeviceStorage } from '@/lib/storage/deviceStorage';
import { AppShell } from '@/navigation/AppShell';
import { loadFonts } from '@/platform/fonts';
import { InputProviders } from '@/platform/InputProviders';

/** Starts after the first frame, so that cached screens never wait for Firebase to load. */
function useWatchers(isReady: boolean): void {
  useEffect(() => {
    if (!isReady) return undefined;
    hideSplashScreen();
    let stopFunctions: (() => void)[] = [];
    const cancelStart = runAfterPaint(
      () => (stopFunctions = [watchNetwork(), watchLocale(), watchSession()]),
    );
    return () => {
      cancelStart();
      for (const stopWatcher of stopFunctions) stopWatcher();
    };
  }, [isReady]);
}

export interface AppProps {
  /** Shown until the device storage has been read. */
  placeholder?: ReactNode;
}

export function createApp(services: AppServices): ComponentType<AppProps> {
  setServices(services);
  const startup = Promise.all([loadDeviceStorage(), loadFonts()]).finally(() =>
    initializeTranslations(getLocale()),
  );

  return function MimozaApp({ placeholder }: AppProps): ReactNode {
    const [isReady, setIsReady] = useState(false);
    useEffect(
      () =>
        runInBackground(
          'Start-up',
          startup.finally(() => setIsReady(true)),
        ),
      [],
    );
    useWatchers(isReady);

    return (
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <InputProviders>
          <StatusBar style="light" />
          <AppFrame>
            {isReady ? (
              <ErrorBoundary>
                <AppShell />
              </ErrorBoundary>
            ) : (
              placeholder
            )}
          </AppFrame>
        </InputProviders>
      </SafeAreaProvider>
    );
  };
}
