const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Paper asks for a whole icon font of 1.3 MB. It gets the app's own subset instead.
const ICON_SET = require.resolve('./src/components/ui/icon-set.ts');

config.resolver.resolveRequest = (context, name, platform) =>
  name.endsWith('vector-icons/MaterialCommunityIcons')
    ? { type: 'sourceFile', filePath: ICON_SET }
    : context.resolveRequest(context, name, platform);

module.exports = config;
