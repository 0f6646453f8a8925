import type { ConfigContext, ExpoConfig } from 'expo/config';

/** Adds the optional settings that come from the environment to the static config in app.json. */
export default function extendConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY;
  return {
    ...config,
    android: { ...config.android, googleServicesFile: process.env.GOOGLE_SERVICES_JSON },
    plugins: [...(config.plugins ?? []), ['react-native-maps', { androidGoogleMapsApiKey }]],
    extra: { ...config.extra, hasGoogleMapsKey: Boolean(androidGoogleMapsApiKey) },
  };
}
