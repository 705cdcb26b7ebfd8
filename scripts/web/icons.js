import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from '../support/run.js';
import { fromApp } from './buildFiles.js';

const ICON_SET = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const CODE_POINTS = fromApp(`${ICON_SET}/glyphmaps/MaterialCommunityIcons.json`);
export const ICON_FONT = fromApp.resolve(`${ICON_SET}/Fonts/MaterialCommunityIcons.ttf`);

const QUOTED_WORD = /(?<=['"`])[a-z0-9-]+(?=['"`])/g;
const GIVEN_AS_ICON = /(?<=(?:\bicon(?:=|: )|<Icon(?:Disc)? name=)['"])[^'"]+/g;

const isIcon = (name) => Object.hasOwn(CODE_POINTS, name);

const sourceUnder = (folder) =>
  readdirSync(join(ROOT, folder), { recursive: true })
    .filter((file) => /\.jsx?$/.test(file))
    .map((file) => readFileSync(join(ROOT, folder, file), 'utf8'));

/** The glyph of every quoted word in the source that names an icon, and of its outline, which the tab bar works out. */
export function glyphsInUse() {
  const source = ['app/src', 'rules/src'].flatMap(sourceUnder).join('\n');
  const unknown = source.match(GIVEN_AS_ICON).filter((name) => !isIcon(name));
  if (unknown.length > 0) throw new Error(`Material Community has no icon named ${unknown.join(' or ')}.`);

  const names = source.match(QUOTED_WORD).flatMap((word) => [word, `${word}-outline`]);
  const icons = names.filter(isIcon).sort();
  return Object.fromEntries(icons.map((name) => [name, String.fromCodePoint(CODE_POINTS[name])]));
}
