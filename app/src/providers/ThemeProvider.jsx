import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import { Platform } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { materialTheme } from '../theme/libraries';

const FONT_FILES = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold, ...MaterialCommunityIcons.font };

export default function ThemeProvider({ children }) {
  const [loaded, failure] = useFonts(FONT_FILES);
  // A phone does not redraw text when its font arrives; a browser does.
  if (!loaded && !failure && Platform.OS !== 'web') return null;
  return <PaperProvider theme={materialTheme}>{children}</PaperProvider>;
}
