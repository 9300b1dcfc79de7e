const path = require('node:path');

const { getConfig } = require('expo/config');

const { name, slug, scheme, version, userInterfaceStyle, experiments, extra } = getConfig(
  path.dirname(require.resolve('../package.json')),
  { skipPlugins: true },
).exp;

module.exports = {
  name,
  slug,
  scheme,
  version,
  userInterfaceStyle,
  experiments,
  extra,
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single' },
};
