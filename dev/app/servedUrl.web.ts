export function getServedUrl(): URL {
  return new URL(window.location.origin);
}
