const { APP_LINK_PREFIXES } = require('@golf-community/rules/common/appLinks');

const plainHttpTo = (address) => ({
  NSAppTransportSecurity: {
    NSAllowsLocalNetworking: true,
    NSExceptionDomains: { [new URL(address).hostname]: { NSExceptionAllowsInsecureHTTPLoads: true } },
  },
});

function linkSettings(address) {
  const { protocol, hostname: host, port } = URL.canParse(address) ? new URL(address) : {};
  // Apple and Google look for a server's link files only over HTTPS, on its usual port.
  if (protocol !== 'https:' || port) return {};
  const data = APP_LINK_PREFIXES.map((pathPrefix) => ({ scheme: 'https', host, pathPrefix }));
  return {
    ios: { associatedDomains: [`applinks:${host}`] },
    android: { intentFilters: [{ action: 'VIEW', autoVerify: true, category: ['BROWSABLE', 'DEFAULT'], data }] },
  };
}

module.exports = ({ config }) => {
  const address = process.env.EXPO_PUBLIC_API_URL ?? '';
  // Release builds refuse plain HTTP on both platforms, so a build for a server without HTTPS is given leave.
  const isPlain = address.startsWith('http:');
  const buildProperties = {
    // Built with Xcode 27, an app that has no scene is stopped at launch.
    ios: { enableSceneSupport: true },
    android: isPlain ? { usesCleartextTraffic: true } : {},
  };
  const links = linkSettings(address);
  return {
    ...config,
    android: { ...config.android, ...links.android },
    ios: { ...config.ios, ...links.ios, infoPlist: { ...config.ios?.infoPlist, ...(isPlain && plainHttpTo(address)) } },
    plugins: [...config.plugins, ['expo-build-properties', buildProperties]],
  };
};
