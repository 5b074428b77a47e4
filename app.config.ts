import type { ExpoConfig } from 'expo/config';
import { withPodfileProperties } from 'expo/config-plugins';
import { firebaseFiles } from './scripts/firebaseFiles';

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
    // expo-brightness asks for it, but My Pass brightens only the app's own window.
    blockedPermissions: ['android.permission.WRITE_SETTINGS'],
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
    'expo-video',
    [
      'expo-camera',
      {
        cameraPermission: 'Staff use the camera to scan passes at the front desk.',
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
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

function withCrashReports(plain: ExpoConfig, files: { android: string; ios: string }): ExpoConfig {
  const withFirebase = {
    ...plain,
    android: { ...plain.android, googleServicesFile: files.android },
    ios: { ...plain.ios, googleServicesFile: files.ios },
    plugins: [...(plain.plugins ?? []), '@react-native-firebase/app', '@react-native-firebase/crashlytics'],
    extra: { ...plain.extra, crashReports: true },
  };
  // Firebase's Swift packages link only as dynamic frameworks.
  return withPodfileProperties(withFirebase, (podfile) => {
    podfile.modResults['ios.useFrameworks'] = 'dynamic';
    return podfile;
  });
}

export default firebaseFiles ? withCrashReports(config, firebaseFiles) : config;
