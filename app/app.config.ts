import type { ExpoConfig } from 'expo/config';
import { withPodfileProperties } from 'expo/config-plugins';
import firebaseFiles from './firebase-files';

const APP_ID = process.env.APP_ID ?? 'app.roadside.dispatch';
const BRAND = '#FF6A00';

const firebasePlugins =
  firebaseFiles.android || firebaseFiles.ios
    ? ['@react-native-firebase/app', '@react-native-firebase/crashlytics']
    : [];

const config: ExpoConfig = {
  name: 'Roadside',
  slug: 'roadside',
  version: '1.0.0',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: APP_ID, supportsTablet: true, googleServicesFile: firebaseFiles.ios },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/icon.png', backgroundColor: BRAND },
    googleServicesFile: firebaseFiles.android,
  },
  web: { output: 'single', favicon: './assets/icon.png', themeColor: BRAND },
  experiments: { baseUrl: '/app' },
  plugins: [
    'expo-secure-store',
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Roadside uses your location to send a mechanic to you, and to show a mechanic’s progress on the way.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Roadside uses the camera so that you can show the assistant a fault.',
        photosPermission:
          'Roadside opens your photos so that you can send the assistant a fault or a report.',
        microphonePermission: false,
      },
    ],
    // Without a key, Android shows the plain map.
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.EXPO_PUBLIC_GOOGLE_MAPS_KEY }],
    ...firebasePlugins,
  ],
};

// Firebase's Swift packages refuse static linkage, which is Expo's default.
export default firebaseFiles.ios
  ? withPodfileProperties(config, (podfile) => {
      podfile.modResults['ios.useFrameworks'] = 'dynamic';
      return podfile;
    })
  : config;
