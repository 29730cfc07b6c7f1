module.exports = require('@cutline/native/metro.config');
