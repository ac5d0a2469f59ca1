export function isWalletLaunch(isArrivingAtEvent: boolean): boolean {
  return window.location.pathname === '/wallet' || (window.location.pathname === '/' && isArrivingAtEvent);
}
