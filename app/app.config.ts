import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidStyles, withPodfileProperties } from 'expo/config-plugins';
import firebaseFiles from './firebase-files';

const APP_ID = process.env.APP_ID ?? 'app.roadside.dispatch';
const BRAND = '#FF6A00';

const firebasePlugins =
  firebaseFiles.android || firebaseFiles.ios
    ? ['@react-native-firebase/app', '@react-native-firebase/crashlytics']
    : [];

/** What iOS says when it asks for a permission. */
const reasons = {
  location: {
    en: 'Roadside uses your location to send a mechanic to you, and to show a mechanic’s progress on the way.',
    mr: 'तुमच्याकडे मेकॅनिक पाठवण्यासाठी आणि तो वाटेत कुठे आहे हे दाखवण्यासाठी Roadside तुमचे ठिकाण वापरते.',
    hi: 'आपके पास मैकेनिक भेजने और वह रास्ते में कहाँ है यह दिखाने के लिए Roadside आपकी लोकेशन इस्तेमाल करता है।',
  },
  camera: {
    en: 'Roadside uses the camera so that you can show the assistant a fault.',
    mr: 'सहाय्यकाला बिघाड दाखवता यावा म्हणून Roadside कॅमेरा वापरते.',
    hi: 'Roadside कैमरा इस्तेमाल करता है, ताकि आप सहायक को ख़राबी दिखा सकें।',
  },
  photos: {
    en: 'Roadside opens your photos so that you can send the assistant a fault or a report.',
    mr: 'सहाय्यकाला बिघाडाचा फोटो किंवा रिपोर्ट पाठवता यावा म्हणून Roadside तुमचे फोटो उघडते.',
    hi: 'Roadside आपकी फ़ोटो खोलता है, ताकि आप सहायक को ख़राबी की फ़ोटो या रिपोर्ट भेज सकें।',
  },
};

const localeOf = (language: keyof typeof reasons.location): object => ({
  ios: {
    NSLocationWhenInUseUsageDescription: reasons.location[language],
    NSCameraUsageDescription: reasons.camera[language],
    NSPhotoLibraryUsageDescription: reasons.photos[language],
  },
});

const config: ExpoConfig = {
  name: 'Roadside',
  slug: 'roadside',
  version: '1.0.0',
  icon: './assets/icon.png',
  primaryColor: BRAND,
  userInterfaceStyle: 'automatic',
  // iOS tells an app the phone's language only if the app declares that language.
  locales: { en: localeOf('en'), mr: localeOf('mr'), hi: localeOf('hi') },
  ios: { bundleIdentifier: APP_ID, supportsTablet: true, googleServicesFile: firebaseFiles.ios },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/icon.png', backgroundColor: BRAND },
    googleServicesFile: firebaseFiles.android,
    // Expo's template asks to draw over other apps.
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
  },
  web: { output: 'single', favicon: './assets/icon.png', themeColor: BRAND },
  experiments: { baseUrl: '/app' },
  plugins: [
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: reasons.location.en,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: reasons.camera.en,
        photosPermission: reasons.photos.en,
        microphonePermission: false,
      },
    ],
    // Without a key, Android shows the plain map.
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.EXPO_PUBLIC_GOOGLE_MAPS_KEY }],
    ...firebasePlugins,
  ],
};

// While the app starts, Expo's template would stretch a placeholder grid over Android's screen.
const branded = withAndroidStyles(config, (styles) => ({
  ...styles,
  modResults: AndroidConfig.Styles.assignStylesValue(styles.modResults, {
    add: true,
    parent: { name: 'Theme.App.SplashScreen' },
    name: 'android:windowBackground',
    value: '@color/colorPrimary',
  }),
}));

// Firebase's Swift packages refuse static linkage, which is Expo's default.
export default firebaseFiles.ios
  ? withPodfileProperties(branded, (podfile) => {
      podfile.modResults['ios.useFrameworks'] = 'dynamic';
      return podfile;
    })
  : branded;
