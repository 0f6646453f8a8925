import extendConfig from '@/app.config';
import appJson from '@/app.json';
import { PUSH_CHANNEL_ID } from '@/domain/push';

function getConfig(variables) {
  jest.replaceProperty(process, 'env', variables);
  return extendConfig({ config: appJson.expo });
}

afterEach(() => jest.restoreAllMocks());

test('the app config needs no environment variable', () => {
  expect(getConfig({})).toMatchObject({ name: 'PaasKaam', extra: { hasGoogleMapsKey: false } });
});

test('a Google Maps key reaches the plugin and enables the native map', () => {
  const config = getConfig({ GOOGLE_MAPS_ANDROID_API_KEY: 'maps-key' });

  expect(config.plugins).toContainEqual([
    'react-native-maps',
    { androidGoogleMapsApiKey: 'maps-key' },
  ]);
  expect(config.extra).toEqual({ hasGoogleMapsKey: true });
});

test('the google-services file is added to the static Android config', () => {
  const config = getConfig({ GOOGLE_SERVICES_JSON: './google-services.json' });

  expect(config.android).toMatchObject({
    package: 'com.paaskaam.app',
    googleServicesFile: './google-services.json',
  });
});

test("FCM's default channel is the channel that the app creates", () => {
  expect(appJson.expo.plugins).toContainEqual([
    'expo-notifications',
    expect.objectContaining({ defaultChannel: PUSH_CHANNEL_ID }),
  ]);
});
