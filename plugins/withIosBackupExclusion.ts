import { CodeGenerator, type ConfigPlugin, withAppDelegate } from 'expo/config-plugins';

const EXCLUSION_SWIFT = `\
    var databaseDirectory = URL.documentsDirectory.appendingPathComponent("SQLite")
    var resourceValues = URLResourceValues()
    resourceValues.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: databaseDirectory, withIntermediateDirectories: true)
    try? databaseDirectory.setResourceValues(resourceValues)`;

/**
 * Excludes expo-sqlite's directory from backups on every launch, before JavaScript starts. No Expo
 * module exposes this flag. Prebuild fails if the anchor is missing from the AppDelegate template.
 */
const withIosBackupExclusion: ConfigPlugin = (config) =>
  withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'holdline-backup-exclusion',
      src: modConfig.modResults.contents,
      newSrc: EXCLUSION_SWIFT,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return modConfig;
  });

export default withIosBackupExclusion;
