import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState, type ComponentType, type ReactNode } from 'react';

import { AppFrame } from '@/components/AppFrame';
import { LaunchTicketView } from '@/features/wallet/components/LaunchTicketView';
import type { TicketText } from '@/features/wallet/core/ticketText';
import { readLaunchTicket } from '@/features/wallet/store/launchTicket';
import { runAfterPaint } from '@/lib/afterPaint';
import { logError, runInBackground } from '@/lib/logging';
import { loadFonts } from '@/platform/fonts';

import type { AppProps } from './createApp';

type LoadOutcome = { App: ComponentType<AppProps> } | { error: unknown };

async function prepareLaunchTicket(): Promise<TicketText | null> {
  try {
    const [ticketText] = await Promise.all([readLaunchTicket(), loadFonts()]);
    return ticketText;
  } catch (error) {
    logError('Preparing the launch ticket', error);
    return null;
  }
}

/**
 * At the door, shows her ticket before the rest of the app is evaluated.
 * Nothing that this module imports may load zod, i18next, navigation or Firebase.
 */
export function createLauncher(loadApp: () => Promise<ComponentType<AppProps>>): ComponentType {
  runInBackground('Holding the splash screen', preventAutoHideAsync());
  let launchTicket = prepareLaunchTicket();
  let loadedApp: ReturnType<typeof loadApp> | undefined;

  /** Android mounts the root again in the same runtime when it recreates the activity, and Auth initialises only once. */
  function loadAppOnce(): ReturnType<typeof loadApp> {
    // By a later mount she may have signed out or turned the lock on.
    launchTicket = Promise.resolve(null);
    return (loadedApp ??= loadApp());
  }

  return function Launcher(): ReactNode {
    const [ticketText, setTicketText] = useState<TicketText | null>();
    const [outcome, setOutcome] = useState<LoadOutcome>();
    useEffect(() => runInBackground('Launching', launchTicket.then(setTicketText)), []);
    useEffect(() => {
      if (ticketText === undefined) return undefined;
      if (ticketText !== null) hideSplashScreen();
      return runAfterPaint(() => {
        loadAppOnce().then(
          (App) => setOutcome({ App }),
          (error: unknown) => setOutcome({ error }),
        );
      });
    }, [ticketText]);

    const placeholder = ticketText && <LaunchTicketView text={ticketText} />;
    if (outcome === undefined) return <AppFrame>{placeholder}</AppFrame>;
    if ('error' in outcome) throw outcome.error;
    return <outcome.App placeholder={placeholder} />;
  };
}
