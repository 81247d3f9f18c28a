import { type ConfigPlugin, withDangerousMod, XML } from 'expo/config-plugins';

const RELEASE_MANIFEST = {
  manifest: {
    $: {
      'xmlns:android': 'http://schemas.android.com/apk/res/android',
      'xmlns:tools': 'http://schemas.android.com/tools',
    },
    'uses-permission': {
      $: { 'android:name': 'android.permission.INTERNET', 'tools:node': 'remove' },
    },
  },
};

/**
 * Removes the INTERNET permission from the release variant. `android.blockedPermissions` applies to
 * every variant, and would cut a development build off from Metro.
 */
const withOfflineAndroidRelease: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      await XML.writeXMLAsync({
        path: `${modConfig.modRequest.platformProjectRoot}/app/src/release/AndroidManifest.xml`,
        xml: RELEASE_MANIFEST,
      });
      return modConfig;
    },
  ]);

export default withOfflineAndroidRelease;
