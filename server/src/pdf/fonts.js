import { createRequire } from 'node:module';
import { openSync } from 'fontkit';
import { LRUCache } from 'lru-cache';

const require = createRequire(import.meta.url);

const INTER = {
  regular: openSync(require.resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf')),
  bold: openSync(require.resolve('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf')),
};

// Tried in this order, so a character that Japanese and Chinese share has its Japanese form.
const NOTO_FAMILIES = ['jp', 'sc', 'kr', 'thai', 'arabic', 'hebrew', 'devanagari'];
// PDFKit takes two weights of one variable font for the same font, so one weight serves beside both of Inter's.
const NOTO_WEIGHT = 500;

/** A family comes as many small files, of which a name needs one or two. */
const notoFiles = NOTO_FAMILIES.flatMap((script) => {
  const family = `noto-sans-${script}`;
  return Object.entries(require(`@fontsource-variable/${family}/unicode.json`)).map(([subset, ranges]) => ({
    path: `@fontsource-variable/${family}/files/${family}-${subset.replace(/[[\]]/g, '')}-wght-normal.woff2`,
    ranges: ranges.split(',').map((range) => range.match(/[\da-f]+/gi).map((hex) => parseInt(hex, 16))),
    font: null,
  }));
});

function findFont(character, weight) {
  const codes = [...character].map((part) => part.codePointAt(0));
  const hasAll = (font) => codes.every((code) => font.hasGlyphForCodePoint(code));
  if (hasAll(INTER[weight])) return INTER[weight];
  for (const file of notoFiles) {
    if (!file.ranges.some(([first, last = first]) => codes[0] >= first && codes[0] <= last)) continue;
    file.font ??= openSync(require.resolve(file.path)).getVariation({ wght: NOTO_WEIGHT });
    if (hasAll(file.font)) return file.font;
  }
  return null;
}

const found = new LRUCache({
  max: 20_000,
  memoMethod: (_key, _stale, { context }) => ({ font: findFont(...context) }),
});

/** The font that has all of a character, its accents included, or null. `weight` is `regular` or `bold`. */
export const fontFor = (character, weight) => found.memo(weight + character, { context: [character, weight] }).font;
