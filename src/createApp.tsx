import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { AppFrame } from '@/components/AppFrame';
import { ErrorBoundary } from '@/components/ErrorBoundary';
import { StartupFailure } from '@/components/StartupFailure';
import { initializeTranslations } from '@/i18n';
import { runAfterPaint } from '@/lib/afterPaint';
import { watchNetwork } from '@/lib/connection';
import { getLocale, watchLocale } from '@/lib/locale';
import { logError, runInBackground } from '@/lib/logging';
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

type StartupStatus = 'loading' | 'ready' | 'failed';

/** Without its storage the app must not open: it would skip the lock and overwrite unsynced work. */
async function prepareApp(): Promise<StartupStatus> {
  const [storage, fonts] = await Promise.allSettled([loadDeviceStorage(), loadFonts()]);
  if (fonts.status === 'rejected') logError('Loading fonts', fonts.reason);
  if (storage.status === 'rejected') logError('Loading the device storage', storage.reason);
  await initializeTranslations(getLocale());
  return storage.status === 'fulfilled' ? 'ready' : 'failed';
}

export interface AppProps {
  /** Shown until the device storage has been read. */
  placeholder?: ReactNode;
}

export function createApp(services: AppServices): ComponentType<AppProps> {
  setServices(services);
  let startup = prepareApp();
  const retryStartup = (): Promise<StartupStatus> => (startup = prepareApp());

  return function MimozaApp({ placeholder }: AppProps): ReactNode {
    const [status, setStatus] = useState<StartupStatus>('loading');
    useEffect(() => runInBackground('Start-up', startup.then(setStatus)), []);
    useEffect(() => {
      if (status !== 'loading') hideSplashScreen();
    }, [status]);
    useWatchers(status === 'ready');

    return (
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <InputProviders>
          <StatusBar style="light" />
          <AppFrame>
            {status === 'loading' && placeholder}
            {status === 'failed' && (
              <StartupFailure onRetry={() => runInBackground('Start-up', retryStartup().then(setStatus))} />
            )}
            {status === 'ready' && (
              <ErrorBoundary>
                <AppShell />
              </ErrorBoundary>
            )}
          </AppFrame>
        </InputProviders>
      </SafeAreaProvider>
    );
  };
}
