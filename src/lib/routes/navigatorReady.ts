import { navigationRef } from './navigation';

/** Runs `action` now, or once the navigator has mounted, as a link that launches the app requires. */
export function runWhenNavigatorReady(action: () => void): void {
  if (navigationRef.isReady()) {
    action();
    return;
  }
  const unsubscribe = navigationRef.addListener('ready', () => {
    unsubscribe();
    action();
  });
}
