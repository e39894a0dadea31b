const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const phoneConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);

config.transformer.getTransformOptions = phoneConfig.transformer.getTransformOptions;

// expo-sqlite's browser build loads SQLite as WebAssembly.
config.resolver.assetExts.push('wasm');
config.watchFolders = [path.resolve(__dirname, '..')];

module.exports = config;
