import Constants from 'expo-constants';

/** The address of the development server that delivered this bundle. */
export function getServedUrl(): URL {
  const hostUri = Constants.expoConfig?.hostUri;
  if (hostUri === undefined)
    throw new Error('expoConfig.hostUri is undefined; start the app with npm run dev.');
  return new URL(`http://${hostUri}`);
}
