const NodeEnvironment = require('./nodeEnvironment');

const NODE_GLOBAL_NAMES = [
  'fetch',
  'Headers',
  'Request',
  'Response',
  'URL',
  'URLSearchParams',
  'TextDecoder',
  'performance',
  'structuredClone',
];

/** Runs the app with the Node builds of its libraries, so that the Firebase SDK can reach the emulators. */
module.exports = class AppEnvironment extends NodeEnvironment {
  customExportConditions = ['node', 'require'];

  async setup() {
    await super.setup();
    // The Expo preset replaces these. nativeModules.js restores them.
    this.global.nodeGlobals = Object.fromEntries(NODE_GLOBAL_NAMES.map((name) => [name, globalThis[name]]));
  }
};
