import type { ConfigContext } from 'expo/config';

/** Returns app.json unchanged, after checking the settings that a release build needs. */
export default function getAppConfig({ config }: ConfigContext): ConfigContext['config'] {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
  // Both platforms block plain HTTP in a release build.
  const isHttpsUrl = apiUrl.startsWith('https://') && URL.canParse(apiUrl);
  if (process.env.APP_VARIANT === 'production' && !isHttpsUrl) {
    throw new Error(
      `A release build needs EXPO_PUBLIC_API_URL, the https:// address of the contribution server; received "${apiUrl}".`,
    );
  }
  return config;
}
