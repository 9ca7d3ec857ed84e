import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const APPLICATION_ID = 'app.hoverbook';
const BRAND_COLOR = '#1D4FD8';

const USAGE_TEXTS = {
  en: {
    NSLocationWhenInUseUsageDescription:
      'Hoverbook uses your location to check the weather, zones and air traffic where you fly, and to log the site of each flight.',
    NSCameraUsageDescription: 'Hoverbook uses the camera to add photos to your flights.',
    NSPhotoLibraryUsageDescription: 'Hoverbook adds the photos that you choose to your flights.',
    NSPhotoLibraryAddUsageDescription: 'Hoverbook saves a flight’s story image when you ask it to.',
    NSMotionUsageDescription: 'Hoverbook doesn’t read your motion or fitness activity.',
  },
  es: {
    NSLocationWhenInUseUsageDescription:
      'Hoverbook usa tu ubicación para consultar el tiempo, las zonas y el tráfico aéreo donde vuelas y para registrar el lugar de cada vuelo.',
    NSCameraUsageDescription: 'Hoverbook usa la cámara para añadir fotos a tus vuelos.',
    NSPhotoLibraryUsageDescription: 'Hoverbook añade a tus vuelos las fotos que elijas.',
    NSPhotoLibraryAddUsageDescription: 'Hoverbook guarda la imagen de un vuelo cuando se lo pides.',
    NSMotionUsageDescription: 'Hoverbook no lee tus datos de movimiento ni de actividad física.',
  },
};

const config: ExpoConfig = {
  name: 'Hoverbook',
  slug: 'hoverbook',
  scheme: 'hoverbook',
  version,
  platforms: ['ios', 'android'],
  // The navigator locks each route: full-screen video is landscape, and all others are portrait.
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: { ios: USAGE_TEXTS.en }, es: { ios: USAGE_TEXTS.es } },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      ...USAGE_TEXTS.en,
      CFBundleAllowMixedLocalizations: true,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    // WRITE_EXTERNAL_STORAGE stays, because expo-image-picker's camera needs it up to Android 9.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    '@react-native-community/datetimepicker',
    '@rnmapbox/maps',
    ['expo-image-picker', { microphonePermission: false }],
    ['expo-localization', { supportedLocales: Object.keys(USAGE_TEXTS) }],
    [
      'expo-location',
      {
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // expo-location links Core Motion, and App Store Connect rejects that without a text.
        motionUsagePermission: USAGE_TEXTS.en.NSMotionUsageDescription,
      },
    ],
    // The plugin's backup rules would leave the logbook out of a transfer to a new Android phone.
    // SecureStore discards a restored credential, whose key stays on the previous phone.
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: BRAND_COLOR },
    ],
  ],
};

export default config;
