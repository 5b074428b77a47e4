import type { ExpoConfig } from 'expo/config';

const ORANGE = '#DD3800';

const config: ExpoConfig = {
  name: 'Tipoff',
  slug: 'tipoff',
  scheme: 'tipoff',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: 'app.tipoff' },
  android: {
    package: 'app.tipoff',
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: ORANGE,
    },
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  experiments: { baseUrl: '/app' },
  plugins: [
    'expo-font',
    ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 180, backgroundColor: ORANGE }],
    'expo-secure-store',
    '@react-native-community/datetimepicker',
    [
      'expo-image-picker',
      {
        photosPermission: 'Staff choose tournament flyers and highlight reels.',
        microphonePermission: false,
      },
    ],
  ],
};

export default config;
