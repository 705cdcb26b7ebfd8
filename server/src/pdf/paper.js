import { buffer } from 'node:stream/consumers';
import { sum } from '@golf-community/rules/common/arithmetic';
import PDFDocument from 'pdfkit';
import { toQR } from 'toqr';
import { charactersOf, piecesOf, printable } from './lettering.js';

// The app's colours, chosen so that nothing is lost on a black-and-white printer.
const INKS = {
  ink: '#191E24',
  second: '#495057',
  edge: '#7D868F',
  well: '#F1F3F5',
  accent: '#0B5F85',
  white: '#FFFFFF',
};

const LINE_HEIGHT = 1.2;
const CAPITAL_HEIGHT = 0.73;
const SHRINK = 0.94;
const ALIGNMENTS = { left: 0, centre: 0.5, right: 1 };
const STAND_IN_NOTE = 'Square brackets hold a stand-in for characters that could not be printed.';
// Level M, which still reads with 15% of the code rained on.
const ERROR_CORRECTION = 0;

// A box is `{ x, y, width, height }`, in points from the page's top left corner.

export const inset = ({ x, y, width, height }, sides, ends = sides) => ({
  x: x + sides,
  y: y + ends,
  width: width - 2 * sides,
  height: height - 2 * ends,
});

const cutter = (start, length) => (box, sizes) => {
  const share = (box[length] - sum(sizes.map(Number))) / sizes.filter((size) => size === null).length;
  const lengths = sizes.map((size) => size ?? share);
  return lengths.map((own, at) => ({ ...box, [start]: box[start] + sum(lengths.slice(0, at)), [length]: own }));
};

/** Cuts a box into columns of these widths. Those that are null share what is left. */
export const across = cutter('x', 'width');
export const down = cutter('y', 'height');

function remembered(work) {
  const answers = new Map();
  return (key) => answers.get(key) ?? answers.set(key, work(key)).get(key);
}

/** Breaks at spaces, and inside a word only if `mayBreakWords`. */
function wrap(text, fits, mayBreakWords) {
  if (fits(text)) return [text];
  const parts = text.split(/(?<=[ -])/).flatMap((word) => (mayBreakWords && !fits(word) ? charactersOf(word) : word));
  const lines = [parts[0]];
  for (const part of parts.slice(1)) lines.push(fits((lines.at(-1) + part).trim()) ? lines.pop() + part : part);
  return lines.map((line) => line.trim());
}

/** A PDF to draw on. `size` is `A4` or `Letter`. */
export function newPaper({ size, title }) {
  const doc = new PDFDocument({
    size,
    margin: 0,
    font: null,
    autoFirstPage: false,
    info: { Title: title },
    lang: 'en',
  });
  const asPrinted = remembered(printable);
  const measured = (weight) =>
    remembered((line) => {
      const pieces = piecesOf(line, weight).map((piece) => ({
        ...piece,
        width: doc.font(piece.font, 1).widthOfString(piece.text),
      }));
      return { pieces, width: sum(pieces.map(({ width }) => width)) };
    });
  const measures = { regular: measured('regular'), bold: measured('bold') };
  let hasStandIn = false;

  function fitted(text, box, largest, measure) {
    for (let size = largest; ; size *= SHRINK) {
      const fits = (line) => measure(line).width * size <= box.width;
      const lines = wrap(text, fits, size < 0.75 * largest);
      if (lines.every(fits) && lines.length * size * LINE_HEIGHT <= box.height)
        return { size, lines: lines.map(measure) };
    }
  }

  return {
    /** Answers the whole page as a box. */
    addPage: () => ({ x: 0, y: 0, width: doc.addPage().page.width, height: doc.page.height }),

    /** Text is never cut short. It wraps, and shrinks until it fits its box. */
    write(value, box, { size: largest = 9, weight = 'regular', align = 'left', ink = 'ink' } = {}) {
      if (value == null || value === '') return;
      const printed = asPrinted(String(value));
      hasStandIn ||= printed.hasStandIn;
      const { size, lines } = fitted(printed.text, box, largest, measures[weight]);
      const firstBaseline = box.y + (box.height + size * (CAPITAL_HEIGHT - (lines.length - 1) * LINE_HEIGHT)) / 2;
      doc.fillColor(INKS[ink]);
      lines.forEach((line, at) => {
        let x = box.x + ALIGNMENTS[align] * (box.width - line.width * size);
        for (const { text, font, width } of line.pieces) {
          doc
            .font(font, size)
            .text(text, x, firstBaseline + at * size * LINE_HEIGHT, { lineBreak: false, baseline: 'alphabetic' });
          x += width * size;
        }
      });
    },

    /** Explains any stand-in written since it was last called. */
    writeStandInNote(box, style) {
      if (hasStandIn) this.write(STAND_IN_NOTE, box, { size: 6.5, ink: 'second', ...style });
      hasStandIn = false;
    },

    fill: ({ x, y, width, height }, ink) => doc.fillColor(INKS[ink]).rect(x, y, width, height).fill(),

    outline(boxes, ink, thickness = 0.5) {
      doc.lineWidth(thickness).strokeColor(INKS[ink]);
      for (const { x, y, width, height } of boxes) doc.rect(x, y, width, height);
      doc.stroke();
    },

    underline({ x, y, width, height }, ink, { thickness = 0.5, dashed = false } = {}) {
      if (dashed) doc.dash(3);
      doc.lineWidth(thickness).strokeColor(INKS[ink]);
      doc.moveTo(x, y + height).lineTo(x + width, y + height);
      doc.stroke().undash();
    },

    /** Each is the round end of a very short line, which costs a fraction of a circle. */
    dots(centres, radius) {
      if (centres.length === 0) return;
      doc
        .save()
        .lineCap('round')
        .lineWidth(2 * radius)
        .strokeColor(INKS.ink);
      for (const { x, y } of centres) doc.moveTo(x, y).lineTo(x + 0.01, y);
      doc.stroke().restore();
    },

    /** It needs a clear margin of four of its squares. */
    qrCode(text, { x, y, width }) {
      const squares = toQR(text, ERROR_CORRECTION);
      const side = Math.sqrt(squares.length);
      doc.save().fillColor('black');
      doc.translate(x, y).scale(width / side);
      for (let row = 0; row < side; row++) {
        const line = squares.slice(row * side, (row + 1) * side).join('');
        for (const run of line.matchAll(/1+/g)) doc.rect(run.index, row, run[0].length, 1);
      }
      doc.fill().restore();
    },

    finish() {
      doc.end();
      return buffer(doc);
    },
  };
}

/** Calls `draw(item, box)` for each item, two to a page, with a line to cut along. */
export function drawHalves(paper, items, draw) {
  let halves;
  items.forEach((item, at) => {
    if (at % 2 === 0) {
      halves = down(paper.addPage(), [null, null]);
      paper.underline(halves[0], 'edge', { dashed: true });
    }
    draw(item, halves[at % 2]);
  });
}
