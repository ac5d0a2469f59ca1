/** A phone app has no address bar and keeps no history of the links that opened it. */
export function removeUrlFragment(): void {
  return undefined;
}
