const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
const { resolver, transformer } = config;

// Icons are SVG files compiled to components.
transformer.babelTransformerPath = require.resolve('react-native-svg-transformer/expo');
resolver.assetExts = resolver.assetExts.filter((extension) => extension !== 'svg');
resolver.sourceExts.push('svg');

// jschardet's default build needs Node's zlib. Its browser build needs nothing, and so serves phones too.
resolver.resolveRequest = (context, name, platform) => {
  const conditions = name === 'jschardet' ? { unstable_conditionNames: ['browser'] } : {};
  return context.resolveRequest({ ...context, ...conditions }, name, platform);
};

module.exports = withNativeWind(config, { input: './src/theme/global.css', inlineRem: 16 });
