const { expo } = require('../app.json');

const { name, slug, version, scheme, userInterfaceStyle } = expo;

// The slug determines the development client's URL scheme, so it must match the native build's.
module.exports = {
  name,
  slug,
  version,
  scheme,
  userInterfaceStyle,
  experiments: { reactCompiler: expo.experiments.reactCompiler },
  web: { favicon: '../assets/images/favicon.png' },
};
