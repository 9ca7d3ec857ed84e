const path = require('node:path');
const { getConfig } = require('expo/config');

// A development build opens only a project with its own slug and scheme.
const { name, slug, scheme, userInterfaceStyle } = getConfig(path.dirname(__dirname), {
  skipPlugins: true,
}).exp;

module.exports = { name, slug, scheme, userInterfaceStyle, platforms: ['ios', 'android', 'web'] };
