import { PaperProvider } from 'react-native-paper';
import useAreFontsReady from '../hooks/Common/useAreFontsReady';
import { materialTheme } from '../theme/libraries';

export default function ThemeProvider({ children }) {
  return useAreFontsReady() ? <PaperProvider theme={materialTheme}>{children}</PaperProvider> : null;
}
