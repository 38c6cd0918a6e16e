module.exports = require('@grassline/mobile/metro.config.cjs');
