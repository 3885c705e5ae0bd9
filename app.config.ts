import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APP_ID = 'com.fairmile.app';
const WIDGET = {
  name: 'TripWidget',
  description: 'The weather and the worst hazard on your next drives.',
};
const WIDGET_TITLE = 'Upcoming trips';

const RELEASE_VARIABLES = ['BACKEND_URL', 'GOOGLE_MAPS_IOS_KEY', 'GOOGLE_MAPS_ANDROID_KEY'];

/** Android crashes on opening a map without a key, and release builds refuse plain HTTP. */
function assertReleaseEnvironment(environment: NodeJS.ProcessEnv): void {
  const missingNames = RELEASE_VARIABLES.filter((name) => !environment[name]);
  if (missingNames.length > 0) {
    throw new Error(`A release build requires ${missingNames.join(', ')}. See docs/phones.md.`);
  }
  if (!environment.BACKEND_URL?.startsWith('https://')) {
    throw new Error(
      `A release build requires an HTTPS BACKEND_URL, got "${environment.BACKEND_URL}".`,
    );
  }
}

const buildProfile = process.env.EAS_BUILD_PROFILE;
if (buildProfile && !buildProfile.startsWith('development')) assertReleaseEnvironment(process.env);

/** Apple's reason codes for the APIs that React Native, the Expo modules and the widget call. */
const API_REASONS = {
  UserDefaults: ['CA92.1', '1C8F.1'],
  FileTimestamp: ['C617.1'],
  SystemBootTime: ['35F9.1'],
  DiskSpace: ['E174.1'],
};

const config: ExpoConfig = {
  name: 'Fairmile',
  slug: 'fairmile',
  scheme: 'fairmile',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: '#08775F',
  icon: './assets/images/icon.png',
  extra: {
    backendUrl: process.env.BACKEND_URL,
    openMeteoApiKey: process.env.OPEN_METEO_API_KEY || undefined,
  },
  ios: {
    bundleIdentifier: APP_ID,
    icon: { light: './assets/images/icon.png', dark: './assets/images/icon-dark.png' },
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      // Coordinates go to the backend and to Open-Meteo, with nothing that identifies the user.
      NSPrivacyCollectedDataTypes: [
        {
          NSPrivacyCollectedDataType: 'NSPrivacyCollectedDataTypePreciseLocation',
          NSPrivacyCollectedDataTypeLinked: false,
          NSPrivacyCollectedDataTypeTracking: false,
          NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
        },
      ],
      NSPrivacyAccessedAPITypes: Object.entries(API_REASONS).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-foreground.png',
      backgroundImage: './assets/images/adaptive-background.png',
      monochromeImage: './assets/images/adaptive-monochrome.png',
    },
    // Expo's template and the libraries' manifests request these.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    // Mods run in reverse order, so this one sees what the other plugins add.
    './plugins/withoutUnusedCapabilities',
    './plugins/withKeyguardWidget',
    'expo-background-task',
    'expo-sqlite',
    // The interface is in English only, so it is not mirrored on a right-to-left phone.
    ['expo-localization', { supportsRTL: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Fairmile uses your location only when you tap “Current location”, to add it as a stop on your trip.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        // expo-location links Core Motion, and App Store Connect rejects it without this string.
        motionUsagePermission: 'Fairmile never asks for or reads your motion activity.',
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash.png',
        imageWidth: 180,
        backgroundColor: '#F4F6FB',
        dark: { image: './assets/images/splash-dark.png', backgroundColor: '#12162E' },
      },
    ],
    [
      'react-native-maps',
      {
        iosGoogleMapsApiKey: process.env.GOOGLE_MAPS_IOS_KEY,
        androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_KEY,
      },
    ],
    [
      'expo-widgets',
      {
        bundleIdentifier: `${APP_ID}.widgets`,
        groupIdentifier: `group.${APP_ID}`,
        widgets: [
          {
            ...WIDGET,
            displayName: WIDGET_TITLE,
            ios: {
              supportedFamilies: ['systemSmall', 'systemMedium', 'accessoryRectangular'],
              // The layout has its own margins, because iOS 16 adds none.
              contentMarginsDisabled: true,
            },
          },
        ],
      },
    ],
    [
      'react-native-android-widget',
      {
        fonts: ['./assets/fonts/Figtree-Regular.ttf', './assets/fonts/Figtree-SemiBold.ttf'],
        widgets: [
          {
            ...WIDGET,
            label: WIDGET_TITLE,
            previewImage: './assets/images/widget-preview.png',
            minWidth: '110dp',
            minHeight: '110dp',
            targetCellWidth: 4,
            targetCellHeight: 2,
            resizeMode: 'horizontal|vertical',
            // The shortest period that Android allows.
            updatePeriodMillis: 30 * 60 * 1000,
          },
        ],
      },
    ],
  ],
};

export default config;
