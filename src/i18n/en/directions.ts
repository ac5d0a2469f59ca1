export const directions = {
  title: 'Directions',
  test: 'Test directions',
  copyAddress: 'Copy address',
  addressCopied: 'Address copied',
  noMapApp: 'No map app could open this. Copy the address instead.',
  apps: {
    apple: 'Open in Apple Maps',
    google: 'Open in Google Maps',
    yandex: 'Open in Yandex Maps',
    waze: 'Open in Waze',
    citymapper: 'Open in Citymapper',
    android: 'Open in a map app',
    browser: 'Open in Google Maps',
  },
};
