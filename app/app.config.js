/** Release builds refuse plain HTTP on both platforms, so a build for a server without HTTPS is given leave. */
module.exports = ({ config }) => {
  const address = process.env.EXPO_PUBLIC_API_URL;
  if (!address?.startsWith('http:')) return config;

  const NSAppTransportSecurity = {
    NSAllowsLocalNetworking: true,
    NSExceptionDomains: { [new URL(address).hostname]: { NSExceptionAllowsInsecureHTTPLoads: true } },
  };
  return {
    ...config,
    ios: { ...config.ios, infoPlist: { ...config.ios.infoPlist, NSAppTransportSecurity } },
    plugins: [...config.plugins, ['expo-build-properties', { android: { usesCleartextTraffic: true } }]],
  };
};
