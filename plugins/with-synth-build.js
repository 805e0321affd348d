const { execSync } = require('node:child_process');
const { withDangerousMod } = require('expo/config-plugins');

/** @type {import('expo/config-plugins').Mod} */
function buildSynth(config) {
  execSync('npm run --silent build:synth', { cwd: config.modRequest.projectRoot, stdio: 'inherit' });
  return config;
}

/**
 * Generates the synthesizer's C source during prebuild, before CocoaPods and CMake list it.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withSynthBuild(config) {
  return withDangerousMod(withDangerousMod(config, ['ios', buildSynth]), ['android', buildSynth]);
};
