/** Removes the fragment from the address bar and from the current history entry. */
export function removeUrlFragment(): void {
  const { pathname, search } = window.location;
  window.history.replaceState(window.history.state, '', pathname + search);
}
