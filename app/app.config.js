const plainHttpTo = (address) => ({
  NSAppTransportSecurity: {
    NSAllowsLocalNetworking: true,
    NSExceptionDomains: { [new URL(address).hostname]: { NSExceptionAllowsInsecureHTTPLoads: true } },
  },
});

module.exports = ({ config }) => {
  const address = process.env.EXPO_PUBLIC_API_URL ?? '';
  // Release builds refuse plain HTTP on both platforms, so a build for a server without HTTPS is given leave.
  const isPlain = address.startsWith('http:');
  const buildProperties = {
    // Built with Xcode 27, an app that has no scene is stopped at launch.
    ios: { enableSceneSupport: true },
    android: isPlain ? { usesCleartextTraffic: true } : {},
  };
  return {
    ...config,
    ios: { ...config.ios, infoPlist: { ...config.ios?.infoPlist, ...(isPlain && plainHttpTo(address)) } },
    plugins: [...config.plugins, ['expo-build-properties', buildProperties]],
  };
};
