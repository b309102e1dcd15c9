import Constants from 'expo-constants';

import type { ApiConfig } from '../platform';

const DEVELOPMENT_SERVER_PORT = 8080;

/** The server runs on the computer that runs Metro, whose `hostUri` is `host:port`. */
function getDevelopmentUrl(): string | null {
  const hostUri = Constants.expoConfig?.hostUri;
  return hostUri ? `http://${hostUri.replace(/:\d+$/, '')}:${DEVELOPMENT_SERVER_PORT}` : null;
}

function getBaseUrl(): string | null {
  const configuredUrl = process.env.EXPO_PUBLIC_API_URL;
  if (__DEV__) return configuredUrl || getDevelopmentUrl();
  return configuredUrl?.startsWith('https://') ? configuredUrl : null;
}

export function readApiConfig(): ApiConfig {
  return { baseUrl: getBaseUrl(), hasNativeGzip: true };
}
