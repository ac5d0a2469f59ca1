/** In a browser every link loads the page anew, so the only URL is the current one. */
export function subscribeToUrls(onUrl: (url: string) => void): () => void {
  onUrl(window.location.href);
  return () => undefined;
}
