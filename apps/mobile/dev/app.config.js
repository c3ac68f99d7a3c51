const appConfig = require('../app.config');

// The browser is a preview for development and end-to-end tests, and never a release target.
module.exports = { ...appConfig, platforms: [...appConfig.platforms, 'web'] };
