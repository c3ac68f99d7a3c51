const createAppConfig = require('../app.config');

// The browser is a preview for development and end-to-end tests, and never a release target.
module.exports = function createDevConfig(context) {
  const appConfig = createAppConfig(context);
  return { ...appConfig, platforms: [...appConfig.platforms, 'web'] };
};
