const { cpSync } = require('node:fs');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

/** @type {import('expo/config-plugins').Mod} */
function copyRuleFiles(config) {
  const resourceDirectory = path.join(config.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  cpSync(path.join(__dirname, 'backup-rules'), resourceDirectory, { recursive: true });
  return config;
}

/** @type {import('expo/config-plugins').Mod<import('expo/config-plugins').AndroidManifest>} */
function referenceRuleFiles(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.$['android:fullBackupContent'] = '@xml/backup_rules';
  application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
  return config;
}

/**
 * Includes presets in Android backups; expo-secure-store's own rules would omit the database that holds them.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withBackupRules(config) {
  return withAndroidManifest(withDangerousMod(config, ['android', copyRuleFiles]), referenceRuleFiles);
};
