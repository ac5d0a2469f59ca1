/** Whether this launch will show the Wallet. */
export function isWalletLaunch(isArrivingAtEvent: boolean): boolean {
  return isArrivingAtEvent;
}
