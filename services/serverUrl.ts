import Constants from 'expo-constants';

const DEVELOPMENT_PORT = 4000;

declare const process: { env: { EXPO_PUBLIC_API_URL?: string } };

/** The full address of a path on the facility's server. */
export function serverUrl(path = ''): string {
  const expoHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? '127.0.0.1';
  const origin = process.env.EXPO_PUBLIC_API_URL || `http://${expoHost}:${DEVELOPMENT_PORT}`;
  return origin.replace(/\/$/, '') + path;
}
