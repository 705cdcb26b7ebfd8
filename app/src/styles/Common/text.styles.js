import { StyleSheet } from 'react-native';
import { colors, type } from '../../theme';

const sheetOf = (tokens, styleOf) =>
  StyleSheet.create(Object.fromEntries(Object.entries(tokens).map(([name, token]) => [name, styleOf(token)])));

export const faces = sheetOf(type, (face) => ({ ...face, textAlign: 'left' }));
export const tones = sheetOf(colors, (color) => ({ color }));
