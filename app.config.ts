import { flavors } from '@catppuccin/palette';
import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'com.holdline.app';
const ADAPTIVE_ICON_PATH = './assets/adaptive-icon.png';
const SPLASH_ICON_PATH = './assets/splash-icon.png';

/** Apple's reason codes for the APIs that the linked libraries call, from their own manifests. */
const REASONS_BY_API_CATEGORY = {
  NSPrivacyAccessedAPICategoryDiskSpace: ['85F4.1', 'E174.1'],
  NSPrivacyAccessedAPICategoryFileTimestamp: ['0A2A.1', '3B52.1', 'C617.1'],
  NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
  NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1'],
};

const config: ExpoConfig = {
  name: 'Holdline',
  slug: 'holdline',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '1',
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(REASONS_BY_API_CATEGORY).map(
        ([category, reasons]) => ({
          NSPrivacyAccessedAPIType: category,
          NSPrivacyAccessedAPITypeReasons: reasons,
        }),
      ),
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    adaptiveIcon: {
      backgroundColor: flavors.mocha.colors.peach.hex,
      foregroundImage: ADAPTIVE_ICON_PATH,
      // A themed icon uses only the alpha channel, and the foreground has a single colour.
      monochromeImage: ADAPTIVE_ICON_PATH,
    },
    allowBackup: false,
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: SPLASH_ICON_PATH,
        imageWidth: 120,
        backgroundColor: flavors.latte.colors.base.hex,
        dark: { image: SPLASH_ICON_PATH, backgroundColor: flavors.mocha.colors.base.hex },
      },
    ],
    './plugins/withOfflineAndroidRelease.ts',
    './plugins/withAndroidBackupExclusion.ts',
    './plugins/withIosBackupExclusion.ts',
  ],
};

export default config;
