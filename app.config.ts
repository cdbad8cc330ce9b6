import type { ExpoConfig } from 'expo/config';
import { withGradleProperties } from 'expo/config-plugins';

const IDENTIFIER = 'org.halewise.app';
const BRAND_GREEN = '#0B4A3F';
const CAMERA_REASON = 'Halewise uses the camera to photograph your documents and to scan patient codes.';
const LOCATION_REASON = 'Halewise uses your location to find care near you and to bring an ambulance to you.';
const FACE_ID_REASON = 'Halewise uses Face ID to unlock your health data.';
const androidMapsKey = process.env.ANDROID_MAPS_KEY;

/** Android gives AsyncStorage 6 MB unless told otherwise, which years of readings outgrow. */
function withRoomForHistory(config: ExpoConfig): ExpoConfig {
  return withGradleProperties(config, (gradle) => {
    const key = 'AsyncStorage_db_size_in_MB';
    const others = gradle.modResults.filter((line) => line.type !== 'property' || line.key !== key);
    return { ...gradle, modResults: [...others, { type: 'property', key, value: '1024' }] };
  });
}

export default withRoomForHistory({
  name: 'Halewise',
  slug: 'halewise',
  scheme: 'halewise',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: IDENTIFIER,
    infoPlist: {
      // Local networking lets a development build reach the dev server. A release build takes only https.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      RCTAsyncStorageExcludeFromBackup: true,
    },
  },
  android: {
    package: IDENTIFIER,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: BRAND_GREEN,
    },
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: ['android.permission.RECORD_AUDIO', 'android.permission.SYSTEM_ALERT_WINDOW'],
  },
  extra: { hasAndroidMapsKey: Boolean(androidMapsKey) },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-background-task',
    'expo-localization',
    '@react-native-community/datetimepicker',
    ['expo-secure-store', { faceIDPermission: FACE_ID_REASON }],
    ['expo-local-authentication', { faceIDPermission: FACE_ID_REASON }],
    ['expo-notifications', { icon: './assets/notification.png', color: BRAND_GREEN }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 200, backgroundColor: BRAND_GREEN }],
    ['expo-camera', { cameraPermission: CAMERA_REASON, microphonePermission: false, recordAudioAndroid: false }],
    [
      'expo-image-picker',
      {
        cameraPermission: CAMERA_REASON,
        photosPermission: 'Halewise opens your photos so that you can attach one to a document.',
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_REASON,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: androidMapsKey }],
    [
      'expo-build-properties',
      {
        android: {
          usesCleartextTraffic: false,
          // react-native-pdf brings its own copy of the C++ library.
          packagingOptions: { pickFirst: ['**/libc++_shared.so'] },
        },
      },
    ],
  ],
});
