import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
  XML,
} from 'expo/config-plugins';

const RESOURCE_NAME = 'data_extraction_rules';
/** expo-sqlite stores the projects in `file`, and AsyncStorage the settings in `database`. */
const STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

const withRulesResource: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const rules = { exclude: STORAGE_DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) };
      await XML.writeXMLAsync({
        path: `${modConfig.modRequest.platformProjectRoot}/app/src/main/res/xml/${RESOURCE_NAME}.xml`,
        xml: { 'data-extraction-rules': { 'cloud-backup': rules, 'device-transfer': rules } },
      });
      return modConfig;
    },
  ]);

const withRulesAttribute: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`;
    return modConfig;
  });

/** From Android 12, `allowBackup: false` no longer stops device-to-device transfer. These rules do. */
const withAndroidBackupExclusion: ConfigPlugin = (config) =>
  withRulesAttribute(withRulesResource(config));

export default withAndroidBackupExclusion;
