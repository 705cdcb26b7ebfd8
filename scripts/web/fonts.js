import { readFileSync } from 'node:fs';
import { cached, fromApp, writeAsset } from './buildFiles.js';
import { ICON_FONT } from './icons.js';

const WEIGHTS = ['400Regular', '600SemiBold', '700Bold'];
const FEATURES = ['calt', 'ccmp', 'kern', 'locl', 'mark', 'mkmk', 'tnum'];
// A browser fetches a part only to draw one of its characters, and draws any other script in the system's font.
const PARTS = {
  latin: ['20-17F', '2000-206F', '20A0-20BF', '2190-2193', '2212-2212', '2248-2248'],
  'latin-extended': ['180-36F', '1E00-1EFF'],
  'greek-cyrillic': ['370-52F', '1F00-1FFF'],
};

function charactersIn(range) {
  const [first, last] = range.split('-').map((hex) => parseInt(hex, 16));
  return String.fromCodePoint(...Array.from({ length: last - first + 1 }, (_, at) => first + at));
}

async function writeSubset(name, file, text) {
  const font = readFileSync(file);
  const subset = await cached([font, text, ...FEATURES], async () => {
    const { default: subsetFont } = await import('subset-font');
    // With no `notdefOutline`, a script that the device lacks would be blank rather than boxes.
    return subsetFont(font, text, {
      targetFormat: 'woff2',
      keepFeatures: FEATURES,
      noHinting: true,
      notdefOutline: true,
    });
  });
  return writeAsset(`${name}.woff2`, subset);
}

async function textFace(weight, [part, ranges]) {
  const family = `Inter_${weight}`;
  const file = fromApp.resolve(`@expo-google-fonts/inter/${weight}/${family}.ttf`);
  const url = await writeSubset(`${family}-${part}`, file, ranges.map(charactersIn).join(''));
  const covered = ranges.map((range) => `U+${range}`).join();
  return `@font-face{font-family:${family};src:url(${url});font-display:swap;unicode-range:${covered}}`;
}

async function iconFace(glyphs) {
  const url = await writeSubset('icons', ICON_FONT, Object.values(glyphs).join(''));
  return `@font-face{font-family:material-community;src:url(${url});font-display:block}`;
}

/** Cuts the phone's fonts down for browsers, and answers the style sheet that names them. */
export async function writeFonts(glyphs) {
  const textFaces = WEIGHTS.flatMap((weight) => Object.entries(PARTS).map((part) => textFace(weight, part)));
  return (await Promise.all([...textFaces, iconFace(glyphs)])).join('\n');
}
