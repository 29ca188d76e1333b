import createAppConfig from '../../app.config';

const setEnvironment = (variables) => jest.replaceProperty(process, 'env', variables);

afterEach(() => jest.restoreAllMocks());

test.each([undefined, '', 'http://soleira.example', 'soleira.example', 'https://'])(
  'a release build refuses the API address %p',
  (apiUrl) => {
    setEnvironment({ NODE_ENV: 'production', EXPO_PUBLIC_API_URL: apiUrl });

    expect(createAppConfig).toThrow('EXPO_PUBLIC_API_URL must be an https:// URL');
  },
);

test.each([
  ['production', 'https://soleira.example'],
  ['development', 'http://192.0.2.1:4000'],
])('a %s build accepts %s', (mode, apiUrl) => {
  setEnvironment({ NODE_ENV: mode, EXPO_PUBLIC_API_URL: apiUrl });

  expect(createAppConfig().extra.apiUrl).toBe(apiUrl);
});

test.each([
  [undefined, false],
  ['maps-key', true],
])('with GOOGLE_MAPS_API_KEY %p, hasGoogleMapsKey is %p', (key, expected) => {
  setEnvironment({ GOOGLE_MAPS_API_KEY: key });

  expect(createAppConfig().extra.hasGoogleMapsKey).toBe(expected);
});
