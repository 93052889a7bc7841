const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { createProxyMiddleware } = require('http-proxy-middleware');

const config = getDefaultConfig(__dirname);

// SQLite runs as WebAssembly in a browser.
config.resolver.assetExts.push('wasm');
config.watchFolders.push(...['assets', 'src', 'tools'].map((folder) => path.join(__dirname, '..', folder)));

// The feedback server answers phones, not web pages, so the simulator reaches it through its own origin.
const target = process.env.EXPO_PUBLIC_FEEDBACK_SERVER;
if (target) {
  const relay = createProxyMiddleware({ target, pathFilter: '/feedback' });
  config.server.enhanceMiddleware = (metro) => (request, response, next) =>
    relay(request, response, () => metro(request, response, next));
}

module.exports = config;
