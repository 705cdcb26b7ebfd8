// Run by compileAhead.mjs.
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import * as ReactNative from 'react-native';
import './app';

const SOURCE = join(__dirname, '../../src');
const SCREEN_OR_NAVIGATOR = /^(screens|navigation)\b[^.]+\.jsx$/;
// React Native loads each of these when it is first drawn.
const LARGE_PARTS = ['FlatList', 'KeyboardAvoidingView', 'Modal', 'Pressable', 'SectionList', 'Switch', 'TextInput'];

test('every screen loads', () => {
  const files = readdirSync(SOURCE, { recursive: true }).filter((file) => SCREEN_OR_NAVIGATOR.test(file));
  for (const file of files) require(join(SOURCE, file));
  for (const part of LARGE_PARTS) expect(ReactNative).toHaveProperty(part);
});
