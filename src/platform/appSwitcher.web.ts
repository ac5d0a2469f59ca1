/** A page has no control over the browser's tab previews. */
export function setAppSwitcherProtection(): Promise<void> {
  return Promise.resolve();
}
