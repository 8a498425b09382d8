const { name, slug, version, orientation, userInterfaceStyle, experiments } = require('../app.json').expo;

// Expo Go and the browser ignore the native settings and the config plugins.
module.exports = {
  name,
  slug,
  version,
  orientation,
  userInterfaceStyle,
  experiments,
  platforms: ['ios', 'android', 'web'],
};
