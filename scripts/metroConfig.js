const { getDefaultConfig } = require('expo/metro-config');

/** @param {string} projectRoot */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // A module is evaluated at its first use, so the Wallet renders before Firebase and other screens load.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  // The web build serves the QR decoder itself.
  config.resolver.assetExts.push('wasm');
  return config;
}

module.exports = { createMetroConfig };
