const { name, slug, version, scheme, userInterfaceStyle, ios } = require('../app.config');

// Native builds come from the root project, so its config plugins are not needed here.
module.exports = {
  name,
  slug,
  version,
  scheme,
  userInterfaceStyle,
  ios,
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single' },
};
