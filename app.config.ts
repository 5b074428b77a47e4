import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Tipoff',
  slug: 'tipoff',
  scheme: 'tipoff',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  ios: { bundleIdentifier: 'app.tipoff' },
  android: { package: 'app.tipoff', allowBackup: false },
  web: { output: 'single' },
  experiments: { baseUrl: '/app' },
  plugins: ['expo-font', 'expo-secure-store', '@react-native-community/datetimepicker'],
};

export default config;
