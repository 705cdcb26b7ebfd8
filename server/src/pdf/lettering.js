// PDFKit writes one font at a time, from left to right. This cuts any text into pieces that it can write.
import anyAscii from 'any-ascii';
import bidiFactory from 'bidi-js';
import { fontFor } from './fonts.js';

const bidi = bidiFactory();
const segmenter = new Intl.Segmenter('en');

export const charactersOf = (text) => Array.from(segmenter.segment(text), ({ segment }) => segment);

/** Neighbours for which `goTogether(previous, next)` holds, as lists. */
function runsOf(items, goTogether) {
  const runs = [];
  for (const item of items) {
    if (runs.length > 0 && goTogether(runs.at(-1).at(-1), item)) runs.at(-1).push(item);
    else runs.push([item]);
  }
  return runs;
}

const canPrint = (character) => fontFor(character, 'regular') !== null;

const standIn = (characters) =>
  `[${characters.map((character) => (/[\p{L}\p{N}]/u.test(character) && anyAscii(character)) || '?').join('')}]`;

/** The `text` on one line, in which whatever no font has is spelt in Latin letters, or as "?", in square brackets. */
export function printable(typed) {
  const line = typed
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .normalize()
    .trim();
  const visible = charactersOf(line).flatMap(
    (character) => character.replace(/\p{Default_Ignorable_Code_Point}/gu, '') || [],
  );
  const runs = runsOf(visible, (a, b) => canPrint(a) === canPrint(b));
  const text = runs.map((run) => (canPrint(run[0]) ? run.join('') : standIn(run))).join('');
  return { text: text || '[?]', hasStandIn: !text || runs.some(([first]) => !canPrint(first)) };
}

/** One printable line as `{ text, font }` pieces from left to right. A font turns a right-to-left word round by itself. */
export function piecesOf(line, weight) {
  const embedding = bidi.getEmbeddingLevels(line);
  const isOneWay = embedding.levels.every((level) => level === 0);
  const characters = Array.from(segmenter.segment(line), ({ segment, index }) => {
    const text = (embedding.levels[index] % 2 === 1 && bidi.getMirroredCharacter(segment)) || segment;
    return { text, index, font: fontFor(text, weight), joins: isOneWay || /\p{L}/u.test(text) };
  });
  const fromLeft = bidi.getReorderedIndices(line, embedding);
  return runsOf(characters, (a, b) => a.font === b.font && a.joins && b.joins)
    .sort(([a], [b]) => fromLeft.indexOf(a.index) - fromLeft.indexOf(b.index))
    .map((run) => ({ text: run.map(({ text }) => text).join(''), font: run[0].font ?? fontFor('?', weight) }));
}
