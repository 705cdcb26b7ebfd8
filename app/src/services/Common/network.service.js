import NetInfo from '@react-native-community/netinfo';

// NetInfo would otherwise poll a Google address. What matters is whether our own API answers.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const watchNetwork = (onChange) =>
  NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
