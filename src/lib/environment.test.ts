import { parseEnvironment } from './environment';

const ENVIRONMENT = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'api-key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'mimoza',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'app-id',
  EXPO_PUBLIC_LINK_ORIGIN: 'https://Links.Mimoza.example/',
  EXPO_PUBLIC_SUPPORT_EMAIL: 'hello@mimoza.example',
};

test('derives the settings and normalises the link origin', () => {
  expect(parseEnvironment(ENVIRONMENT)).toEqual({
    firebaseOptions: { projectId: 'mimoza', apiKey: 'api-key', appId: 'app-id' },
    settings: {
      linkOrigin: 'https://links.mimoza.example',
      functionsOrigin: 'https://europe-west1-mimoza.cloudfunctions.net',
      supportEmail: 'hello@mimoza.example',
    },
  });
});

test('names every missing or empty setting', () => {
  expect(() =>
    parseEnvironment({
      ...ENVIRONMENT,
      EXPO_PUBLIC_FIREBASE_API_KEY: undefined,
      EXPO_PUBLIC_SUPPORT_EMAIL: '',
    }),
  ).toThrow('Missing environment variables: EXPO_PUBLIC_FIREBASE_API_KEY, EXPO_PUBLIC_SUPPORT_EMAIL.');
});

test.each(['links.mimoza.example', 'links.mimoza.example:443', 'https://'])(
  'names the setting when the link origin is %s',
  (linkOrigin) => {
    expect(() => parseEnvironment({ ...ENVIRONMENT, EXPO_PUBLIC_LINK_ORIGIN: linkOrigin })).toThrow(
      `EXPO_PUBLIC_LINK_ORIGIN must be an https:// URL; received "${linkOrigin}".`,
    );
  },
);
