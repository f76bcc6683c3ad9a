// Expo compiles only this file, so the TypeScript behind it needs a loader.
require('tsx/cjs');

module.exports = require('./plugins/config').config;
