import { useWindowDimensions } from 'react-native';

const LARGE_TEXT = 1.3;

/** Whether the phone's text is too large for things to stand side by side. */
export default function useLargeText() {
  return useWindowDimensions().fontScale > LARGE_TEXT;
}
