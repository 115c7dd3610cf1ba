const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Worklets refers weakly to itself, for a mode that we don't use. Expo takes
// that for a second web chunk, and moves all of Worklets into the script that
// loads first. Pointing it at a module already there saves 12 KB gzipped.
const WORKLETS_FILE = /react-native-worklets.lib.module.serializable\.js$/;

config.resolver.resolveRequest = (context, name, platform) => {
  const isWeakReference =
    platform === 'web' &&
    name === './index' &&
    WORKLETS_FILE.test(context.originModulePath);
  return context.resolveRequest(
    context,
    isWeakReference ? 'react' : name,
    platform
  );
};

module.exports = config;
