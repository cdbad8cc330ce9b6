import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist, withGradleProperties, withInfoPlist } from 'expo/config-plugins';

const IDENTIFIER = 'org.halewise.app';
const BRAND_GREEN = '#0B4A3F';
const CAMERA_REASON = 'Halewise uses the camera to photograph your documents and to scan patient codes.';
const LOCATION_REASON =
  'Halewise uses your location to find care near you and to bring an ambulance to you. Crews share theirs while on duty.';
const FACE_ID_REASON = 'Halewise uses Face ID to unlock your health data.';
const androidMapsKey = process.env.ANDROID_MAPS_KEY;

// Libraries merge these into the manifest. Two more look unused and must stay: the camera needs WRITE_EXTERNAL_STORAGE
// before Android 10, and expo-screen-capture crashes without DETECT_SCREEN_CAPTURE.
const UNUSED_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
];

// expo-notifications brings these for a count on the app's icon, which we never show.
const BADGE_PERMISSIONS = [
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

/** Android gives AsyncStorage 6 MB unless told otherwise, which years of readings outgrow. */
function withRoomForHistory(config: ExpoConfig): ExpoConfig {
  return withGradleProperties(config, (gradle) => {
    const key = 'AsyncStorage_db_size_in_MB';
    const others = gradle.modResults.filter((line) => line.type !== 'property' || line.key !== key);
    return { ...gradle, modResults: [...others, { type: 'property', key, value: '1024' }] };
  });
}

/** expo-notifications always asks iOS for push, and every notification of ours is made on the phone. */
function withoutPush(config: ExpoConfig): ExpoConfig {
  return withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });
}

/** expo-task-manager always asks iOS for `fetch`. Our two tasks run under `processing` and `location`. */
function withoutBackgroundFetch(config: ExpoConfig): ExpoConfig {
  return withInfoPlist(config, (plist) => {
    plist.modResults.UIBackgroundModes = plist.modResults.UIBackgroundModes?.filter((mode) => mode !== 'fetch');
    return plist;
  });
}

const app: ExpoConfig = {
  name: 'Halewise',
  slug: 'halewise',
  scheme: 'halewise',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  primaryColor: BRAND_GREEN,
  ios: {
    bundleIdentifier: IDENTIFIER,
    infoPlist: {
      // Local networking lets a development build reach the dev server. A release build takes only https.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      // Without this, iOS ends the app when "Save Image" is chosen in the share sheet.
      NSPhotoLibraryAddUsageDescription: 'Halewise adds a picture to your photos when you choose Save Image.',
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
    blockedPermissions: [...UNUSED_PERMISSIONS, ...BADGE_PERMISSIONS],
  },
  extra: { hasAndroidMapsKey: Boolean(androidMapsKey) },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-background-task',
    // Android would mirror our English screens on a phone set to Arabic or Hebrew.
    ['expo-localization', { supportsRTL: false }],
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
        // Never shown. The library links Core Motion, and the App Store refuses a build that has no text for it.
        motionUsagePermission: 'Halewise does not read your motion or fitness activity.',
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: androidMapsKey }],
    [
      'expo-build-properties',
      {
        // Built with Xcode 27, an app without scenes crashes at launch.
        ios: { enableSceneSupport: true },
        android: {
          usesCleartextTraffic: false,
          // react-native-pdf brings its own copy of the C++ library.
          packagingOptions: { pickFirst: ['**/libc++_shared.so'] },
        },
      },
    ],
  ],
};

export default withoutBackgroundFetch(withoutPush(withRoomForHistory(app)));
