import { DefaultTheme } from '@react-navigation/native';
// Asking for MD3LightTheme by that name would bundle the whole of Paper.
import { DefaultTheme as PaperTheme } from 'react-native-paper';
import { colors } from './colors';
import { type } from './type';

export const materialTheme = {
  ...PaperTheme,
  colors: {
    ...PaperTheme.colors,
    primary: colors.ink,
    onPrimary: colors.onDark,
    secondary: colors.accent,
    background: colors.page,
    surface: colors.panel,
    onSurface: colors.ink,
    surfaceVariant: colors.well,
    onSurfaceVariant: colors.second,
    outline: colors.edge,
    outlineVariant: colors.hairline,
    error: colors.bad,
    backdrop: colors.scrim,
  },
  fonts: {
    ...PaperTheme.fonts,
    ...type,
    default: type.body,
    headlineSmall: type.heading,
    titleMedium: type.strong,
    bodyLarge: type.body,
    bodyMedium: type.small,
    bodySmall: type.caption,
    labelLarge: type.label,
  },
};

export const navigatorTheme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.accent, background: colors.page, text: colors.ink },
};
