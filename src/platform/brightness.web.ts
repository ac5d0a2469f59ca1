/** A page cannot change the display's brightness. */
export function raiseBrightness(): Promise<() => Promise<void>> {
  return Promise.resolve(() => Promise.resolve());
}
