import { openSync } from 'fontkit';
import { isInput } from './fabric.js';

// A line may end after a space, a slash, or a hyphen or dash that no digit follows.
const BREAKS = /(?<=[ \n\u200b])|(?<=[^ ][-–—/])(?![\d ])/;
// Stands in for the system's font, which only a library's own text uses.
const USUAL_FAMILY = 'Inter_400Regular';

const faces = new Map();

function faceIn(file) {
  if (!faces.has(file)) faces.set(file, { font: openSync(file), widths: new Map() });
  return faces.get(file);
}

/** In ems, with kerning. A glyph that the font lacks, such as an emoji, is taken to be square. */
function emsOf(text, { font, widths }, features) {
  const key = `${features} ${text}`;
  if (!widths.has(key)) {
    const { glyphs, positions } = font.layout(text, [...features]);
    const advance = (sum, glyph, at) => sum + (glyph.id === 0 ? 1 : positions[at].xAdvance / font.unitsPerEm);
    widths.set(key, glyphs.reduce(advance, 0));
  }
  return widths.get(key);
}

function runsOf(view, inherited) {
  const { text, ...own } = Object.fromEntries(Object.entries(view.props).filter(([, value]) => value != null));
  const style = { ...inherited, ...own };
  if (isInput(view)) return [{ text: text || own.placeholder || ' ', style }];
  return text ? [{ text, style }] : view.children.flatMap((child) => runsOf(child, style));
}

/** A text's pieces that a line cannot end within, each measured in the font that the app loaded for it. */
export function wordsOf(view, { fonts, screen }) {
  return runsOf(view).flatMap(({ text, style }) => {
    const { fontFamily = USUAL_FAMILY, fontSize = 14, letterSpacing = 0, maxFontSizeMultiplier } = style;
    if (!fonts.has(fontFamily)) throw new Error(`"${text}" is in ${fontFamily}, which the app has not loaded.`);
    const face = faceIn(fonts.get(fontFamily));
    const { ascent, descent, unitsPerEm } = face.font;
    const scale = style.allowFontScaling === false ? 1 : Math.min(screen.fontScale, maxFontSizeMultiplier || Infinity);
    const height = (style.lineHeight ?? (fontSize * (ascent - descent)) / unitsPerEm) * scale;
    const features = style.fontVariant?.includes('tabular-nums') ? ['tnum'] : [];
    const widthOf = (piece) => emsOf(piece, face, features) * fontSize * scale + letterSpacing * piece.length;

    return (style.textTransform === 'uppercase' ? text.toUpperCase() : text).split(BREAKS).map((piece) => {
      const word = piece.trimEnd();
      const space = piece.endsWith(' ') ? widthOf(' ') : 0;
      return { word, width: widthOf(word), space, height, endsLine: piece.endsWith('\n') };
    });
  });
}

/** The size that these words take in a width. Both platforms give the whole width to a text that wraps. */
export function wrap(words, room, maxLines) {
  const lines = [];
  let line = null;
  let wraps = false;
  for (const { width, space, height, endsLine } of words) {
    if (line && line.next + width > room) [line, wraps] = [null, true];
    if (!line) lines.push((line = { next: 0, width: 0, height }));
    let rest = width;
    for (; rest > room && room >= 1; rest -= room) {
      lines.push((line = { next: 0, width: 0, height }));
      wraps = true;
    }
    Object.assign(line, {
      width: line.next + rest,
      next: line.next + rest + space,
      height: Math.max(line.height, height),
    });
    if (endsLine) line = null;
  }
  const kept = lines.slice(0, maxLines || undefined);
  return {
    width: wraps ? room : Math.min(room, Math.max(0, ...kept.map(({ width }) => width))),
    height: kept.reduce((sum, { height }) => sum + height, 0),
  };
}
