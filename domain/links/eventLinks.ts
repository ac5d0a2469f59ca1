export function buildEventLink(linkOrigin: string, eventId: string, referralCode?: string): string {
  const query = referralCode === undefined ? '' : `?ref=${encodeURIComponent(referralCode)}`;
  return `${linkOrigin}/event/${encodeURIComponent(eventId)}${query}`;
}
