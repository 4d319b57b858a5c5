const path = require('node:path');

const {
  name,
  slug,
  version,
  scheme,
  orientation,
  userInterfaceStyle,
  icon,
} = require('../app.config');

// Expo Go and the browser run no config plugin, so the native build settings are omitted.
module.exports = {
  name,
  slug,
  version,
  scheme,
  orientation,
  userInterfaceStyle,
  icon: path.join('..', icon),
  platforms: ['ios', 'android', 'web'],
  web: { favicon: path.join('..', icon) },
};
