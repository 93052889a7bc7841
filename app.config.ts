import { mapValues } from 'es-toolkit';
import type { ConfigContext, ExpoConfig } from 'expo/config';
import { readBuildSettings } from './src/build-settings.ts';
import { LANGUAGES } from './src/i18n/language.ts';
import { phoneTexts } from './src/phone/texts.ts';

const SIGN_BLUE = '#00539F';

/** What the libraries read of their own files and settings, in Apple's codes. */
const API_REASONS = {
  UserDefaults: ['CA92.1'],
  FileTimestamp: ['C617.1'],
  SystemBootTime: ['35F9.1'],
  DiskSpace: ['E174.1'],
};

/** A tester's answer names a hazard or a station and a time, which tells where they were. */
const FEEDBACK_DATA = ['PreciseLocation', 'OtherUserContent'];

const privacyManifests = {
  NSPrivacyTracking: false,
  NSPrivacyTrackingDomains: [],
  NSPrivacyAccessedAPITypes: Object.entries(API_REASONS).map(([category, reasons]) => ({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: reasons,
  })),
  NSPrivacyCollectedDataTypes: FEEDBACK_DATA.map((type) => ({
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
    NSPrivacyCollectedDataTypeLinked: false,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
  })),
};

const locales = mapValues(phoneTexts, (texts) => ({
  ios: {
    CFBundleDisplayName: texts.appName,
    NSLocationWhenInUseUsageDescription: texts.whileUsingPurpose,
    NSLocationAlwaysAndWhenInUseUsageDescription: texts.alwaysPurpose,
    'Localizable.strings': { [phoneTexts.en.startWatch]: texts.startWatch },
  },
  android: { app_name: texts.appName, start_watch: texts.startWatch },
}));

const plugins: ExpoConfig['plugins'] = [
  ['expo-router', { sitemap: false }],
  [
    'expo-location',
    {
      locationWhenInUsePermission: phoneTexts.en.whileUsingPurpose,
      locationAlwaysAndWhenInUsePermission: phoneTexts.en.alwaysPurpose,
      locationAlwaysPermission: false,
      locationFullAccuracyPermission: false,
      motionUsagePermission: false,
      isIosBackgroundLocationEnabled: true,
      isAndroidBackgroundLocationEnabled: true,
      isAndroidForegroundServiceEnabled: true,
    },
  ],
  [
    'expo-notifications',
    { icon: './assets/notification-icon.png', color: SIGN_BLUE, enableRemoteNotifications: false },
  ],
  ['expo-localization', { supportedLocales: LANGUAGES, supportsRTL: false }],
  ['expo-splash-screen', { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: SIGN_BLUE }],
  // Before Android 8, expo-location runs no service, and nothing would keep the watch alive.
  ['expo-build-properties', { android: { minSdkVersion: 26 } }],
  'expo-app-intents',
  './plugins/with-android-shortcut.ts',
  './plugins/with-background-launch.ts',
  './plugins/with-private-defaults.ts',
  './plugins/with-siri-phrases.ts',
];

export default function appConfig({ config }: ConfigContext): ExpoConfig {
  const settings = readBuildSettings(process.env);
  return {
    ...config,
    name: phoneTexts.en.appName,
    slug: 'road-safety-voice-alert',
    scheme: 'roadalert',
    platforms: ['ios', 'android'],
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    ios: {
      bundleIdentifier: settings.APP_ID,
      config: { usesNonExemptEncryption: false },
      infoPlist: { UIBackgroundModes: ['audio', 'location'] },
      entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
      privacyManifests,
    },
    android: {
      package: settings.APP_ID,
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/monochrome-icon.png',
        backgroundColor: SIGN_BLUE,
      },
    },
    locales,
    plugins,
    experiments: { inlineModules: { watchedDirectories: ['app-intents'] } },
    extra: { ...config.extra, ...settings },
  };
}
