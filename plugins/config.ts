import type { ExpoConfig } from 'expo/config';
import type { ConfigPlugin } from 'expo/config-plugins';
import { version } from '../package.json';
import { APP_NAME, BUNDLE_ID, URL_SCHEME, WIDGET_NAME } from '../src/core/identity';
import { PALETTES } from '../src/core/palette';
import { wordsFor } from '../src/core/words/catalogue';
import { LANGUAGES } from '../src/core/words/languages';
import { adIds } from './ad-ids';
import { AD_NETWORKS } from './ad-networks';
import { withAndroidFiles } from './edits';
import { withExtensionFiles } from './with-extension-files';
import { withHostAtLaunch } from './with-host-at-launch';
import { LOCALES, withLanguages } from './with-languages';
import { withPrivacy } from './with-privacy';
import { withWidgetClock } from './with-widget-clock';

const { light, dark } = PALETTES;
const strings = wordsFor({ tag: 'en' });
const { description } = strings.aboutWidget;
const ads = adIds(process.env);

const ANDROID_WIDGET = {
  name: WIDGET_NAME,
  label: APP_NAME,
  description,
  minWidth: '110dp',
  minHeight: '110dp',
  targetCellWidth: 4,
  targetCellHeight: 3,
  resizeMode: 'horizontal|vertical',
  previewImage: './assets/widget-preview.png',
  updatePeriodMillis: 30 * 60 * 1000,
};

const IOS_WIDGET = {
  name: WIDGET_NAME,
  displayName: APP_NAME,
  description,
  supportedFamilies: ['systemSmall', 'systemMedium', 'systemLarge'],
  contentMarginsDisabled: true,
};

const PRIVACY_MANIFEST = {
  NSPrivacyAccessedAPITypes: [
    {
      NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
      // A target's own defaults, and those that the app and its widget share.
      NSPrivacyAccessedAPITypeReasons: ['CA92.1', '1C8F.1'],
    },
  ],
};

const OURS: ConfigPlugin[] = [
  withPrivacy,
  withWidgetClock,
  withHostAtLaunch,
  // Before the extension's other files, and so run after them: it needs their build phase.
  withLanguages,
  (config) =>
    withExtensionFiles(config, {
      privacyManifest: PRIVACY_MANIFEST,
      placeholder: strings.widget.openApp,
    }),
  (config) =>
    withAndroidFiles(config, {
      'assets/notification-icon.png': 'res/drawable-xxxhdpi/notification_icon.png',
    }),
];

const base: ExpoConfig = {
  name: APP_NAME,
  slug: 'chores-for-two',
  version,
  scheme: URL_SCHEME,
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  locales: LOCALES,
  ios: {
    bundleIdentifier: BUNDLE_ID,
    // A widget's buttons need iOS 17.
    deploymentTarget: '17.0',
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    // EAS numbers the app by itself, and Apple wants the same number on the extension.
    buildNumber: process.env.EAS_BUILD_IOS_BUILD_NUMBER,
    infoPlist: { NSPhotoLibraryAddUsageDescription: strings.prompts.savePicture },
    privacyManifests: PRIVACY_MANIFEST,
  },
  android: {
    package: BUNDLE_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-monochrome.png',
      backgroundColor: light.accent,
    },
    blockedPermissions: [
      'SYSTEM_ALERT_WINDOW',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'FOREGROUND_SERVICE',
      'ACCESS_NOTIFICATION_POLICY',
    ].map((name) => `android.permission.${name}`),
  },
  web: { output: 'single' },
  extra: { bannerId: ads.banner },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-localization', { supportedLocales: LANGUAGES }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 140,
        backgroundColor: light.ground,
        dark: { backgroundColor: dark.ground },
      },
    ],
    [
      'expo-widgets',
      {
        bundleIdentifier: `${BUNDLE_ID}.widget`,
        groupIdentifier: `group.${BUNDLE_ID}`,
        widgets: [IOS_WIDGET],
      },
    ],
    ['react-native-android-widget', { widgets: [ANDROID_WIDGET] }],
    [
      'react-native-google-mobile-ads',
      { ...ads.apps, delayAppMeasurementInit: true, skAdNetworkItems: AD_NETWORKS },
    ],
    ['expo-tracking-transparency', { userTrackingPermission: strings.prompts.tracking }],
    // Built with Xcode 27, an app without scenes stops at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
  ],
};

// Ours are registered before the listed plugins, and so have the last word on each native file.
export const config = OURS.reduce((changed, plugin) => plugin(changed), base);
