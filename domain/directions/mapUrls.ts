import { formatCoordinates, type Coordinates } from '../events/coordinates';

export interface Venue extends Coordinates {
  venueName: string;
  address: string;
}

/** `android` is the system's chooser, and `browser` is Google's map site. */
export const MAP_APPS = ['apple', 'google', 'yandex', 'waze', 'citymapper', 'android', 'browser'] as const;
export type MapApp = (typeof MAP_APPS)[number];

export function buildDirectionsUrl(mapApp: MapApp, venue: Venue): string {
  const point = formatCoordinates(venue, ',');
  const name = encodeURIComponent(venue.venueName);
  switch (mapApp) {
    case 'apple':
      return `https://maps.apple.com/?daddr=${point}&q=${name}`;
    case 'google':
      return `comgooglemaps://?daddr=${point}`;
    case 'yandex':
      // The empty first waypoint is her current position.
      return `yandexmaps://maps.yandex.ru/?rtext=~${point}`;
    case 'waze':
      return `waze://?ll=${point}&navigate=yes`;
    case 'citymapper':
      return `citymapper://directions?endcoord=${point}&endname=${name}&endaddress=${encodeURIComponent(venue.address)}`;
    case 'android':
      // Map apps decode the query before they look for the label's parentheses, so escaping is not enough.
      return `geo:${point}?q=${point}(${name.replaceAll('(', '%5B').replaceAll(')', '%5D')})`;
    case 'browser':
      return `https://www.google.com/maps/dir/?api=1&destination=${encodeURIComponent(point)}`;
  }
}
