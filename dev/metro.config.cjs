/* global __dirname */
const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { createProxyMiddleware } = require('http-proxy-middleware');

const config = getDefaultConfig(__dirname);

// SQLite runs as WebAssembly in a browser.
config.resolver.assetExts.push('wasm');
config.watchFolders.push(...['assets', 'src', 'tools'].map((folder) => path.join(__dirname, '..', folder)));

// A server that answers phones need not answer web pages, so the simulator reaches it through its own origin.
const relays = Object.entries({
  '/feedback': process.env.EXPO_PUBLIC_FEEDBACK_URL,
  '/trafikverket': process.env.EXPO_PUBLIC_TRAFIKVERKET_URL,
})
  .filter(([, target]) => target)
  .map(([pathFilter, target]) =>
    createProxyMiddleware({ pathFilter, target, ignorePath: true, changeOrigin: true }),
  );

config.server.enhanceMiddleware = (metro) =>
  relays.reduce(
    (rest, relay) => (request, response, next) =>
      relay(request, response, () => rest(request, response, next)),
    metro,
  );

module.exports = config;
