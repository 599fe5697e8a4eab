const {
  name,
  slug,
  version,
  platforms,
  orientation,
  userInterfaceStyle,
} = require('../app.config');

// Native projects are generated from the root's configuration. This one only serves the bundle.
module.exports = {
  name,
  slug,
  version,
  orientation,
  userInterfaceStyle,
  platforms: [...platforms, 'web'],
};
