import { Platform } from 'react-native';

// A browser draws in the system's font while Inter downloads, rather than showing nothing.
const family = (name) => (Platform.OS === 'web' ? `${name}, system-ui, sans-serif` : name);

/** Each weight is a font file of its own, so set `fontFamily` and never `fontWeight`. */
export const fonts = {
  regular: family('Inter_400Regular'),
  semibold: family('Inter_600SemiBold'),
  bold: family('Inter_700Bold'),
};

const face = (fontFamily, fontSize, lineHeight, letterSpacing = 0) => ({
  fontFamily,
  fontSize,
  lineHeight,
  letterSpacing,
  fontWeight: 'normal',
});

export const type = {
  display: face(fonts.bold, 44, 52, -1),
  title: face(fonts.bold, 28, 34, -0.5),
  heading: face(fonts.semibold, 22, 28, -0.3),
  subheading: face(fonts.semibold, 18, 24, -0.2),
  body: face(fonts.regular, 16, 24),
  strong: face(fonts.semibold, 16, 24),
  small: face(fonts.regular, 14, 20),
  label: face(fonts.semibold, 14, 20),
  caption: face(fonts.regular, 12, 16),
  tag: face(fonts.semibold, 12, 16),
  eyebrow: { ...face(fonts.semibold, 12, 16, 0.5), textTransform: 'uppercase' },
};
