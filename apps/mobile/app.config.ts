import type { ExpoConfig } from 'expo/config';

const PAGE_COLOR = '#0A0E14';
const {
  API_URL,
  PORT,
  ANDROID_MAPS_KEY,
  APP_ID = 'org.ruralcargo.app',
  WEB_BASE_URL,
} = process.env;

const config: ExpoConfig = {
  name: 'Rural Cargo',
  slug: 'rural-cargo',
  scheme: 'ruralcargo',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: PAGE_COLOR,
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_ID },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#FF6B00' },
  },
  web: { output: 'single' },
  plugins: [
    'expo-font',
    'expo-secure-store',
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Your location sets the pickup, and shows a customer where the vehicle is during a job.',
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: ANDROID_MAPS_KEY }],
  ],
  experiments: { baseUrl: WEB_BASE_URL },
  extra: {
    apiUrl: API_URL,
    apiPort: PORT,
    hasAndroidMapsKey: Boolean(ANDROID_MAPS_KEY),
  },
};

export default config;
