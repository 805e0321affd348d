const { expo } = require('../app.json');

// The dev entry is only bundled, never prebuilt, so it needs none of the native configuration.
module.exports = {
  name: expo.name,
  slug: expo.slug,
  version: expo.version,
  scheme: expo.scheme,
  experiments: expo.experiments,
  platforms: [...expo.platforms, 'web'],
  web: { output: 'single' },
};
