const { getDefaultConfig } = require('expo/metro-config');

// The dev app uses this file too, so the project is the directory that Expo runs in.
const config = getDefaultConfig(process.cwd());

// Modules then load on first use, so the app starts without evaluating every screen.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
