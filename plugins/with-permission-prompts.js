const { readdirSync } = require('node:fs');
const path = require('node:path');

const CATALOG_DIRECTORY = path.join(__dirname, '../src/locales');

/**
 * @param {string} languageTag
 * @returns {Record<string, string>}
 */
function readPrompts(languageTag) {
  const { permissions } = require(path.join(CATALOG_DIRECTORY, `${languageTag}.json`));
  return { NSMicrophoneUsageDescription: permissions.microphone, NSMotionUsageDescription: permissions.motion };
}

/**
 * Takes the iOS permission prompts from the app's catalogs, in every language.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withPermissionPrompts(config) {
  const languageTags = readdirSync(CATALOG_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.json'))
    .map((fileName) => path.basename(fileName, '.json'));
  return {
    ...config,
    ios: { ...config.ios, infoPlist: { ...config.ios?.infoPlist, ...readPrompts('en') } },
    locales: Object.fromEntries(languageTags.map((languageTag) => [languageTag, { ios: readPrompts(languageTag) }])),
  };
};
