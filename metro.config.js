const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const { CHARDET_MODULES } = require('./scripts/leanChardet');

const config = getDefaultConfig(__dirname);
const { resolver, transformer } = config;

// Icons are SVG files compiled to components.
transformer.babelTransformerPath = require.resolve('react-native-svg-transformer/expo');
resolver.assetExts = resolver.assetExts.filter((extension) => extension !== 'svg');
resolver.sourceExts.push('svg');

resolver.resolveRequest = (context, name, platform) =>
  Object.hasOwn(CHARDET_MODULES, name)
    ? { type: 'sourceFile', filePath: CHARDET_MODULES[name] }
    : context.resolveRequest(context, name, platform);

module.exports = withNativeWind(config, { input: './src/theme/global.css', inlineRem: 16 });
