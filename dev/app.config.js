const { expo } = require('../app.json');

const { name, slug, scheme, version, orientation, userInterfaceStyle, platforms } = expo;

// This project only serves JavaScript. Native builds take icons and plugins from the root project.
module.exports = {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  platforms: [...platforms, 'web'],
  web: { favicon: '../assets/favicon.png' },
};
