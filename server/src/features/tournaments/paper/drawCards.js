import { sum } from '@golf-community/rules/common/arithmetic';
import { across, down, drawHalves, inset } from '../../../pdf/paper.js';

const MARGIN = 20;
const CODE_SIDE = 66;
const WIDTHS = { name: 112, nameOverNine: 170, total: 25, result: 23 };
// Rows share the grid's height in these parts, so that a flight on four tees still fits.
const ROW_PARTS = { heading: 1.2, fact: 1, score: 2.6 };
const TALLEST_PART = 15;
const DOT = { radius: 1.3, step: 3.8, inRow: 4 };

function drawHead(paper, box, event, { title, time, hole, link }) {
  const [words, start, caption, code] = across(box, [null, 86, link ? 66 : 0, link ? CODE_SIDE : 0]);
  const [name, facts, side] = down(words, [24, 24, 18]);
  paper.write(event.name, name, { size: 17, weight: 'bold' });
  paper.write(event.facts, facts, { size: 8.5, ink: 'second' });
  paper.write(title, side, { size: 12, weight: 'bold', ink: 'accent' });

  const startPanel = across({ ...start, height: CODE_SIDE }, [10, null])[1];
  const [timeBox, holeBox] = down(inset(startPanel, 4, 10), [28, null]);
  paper.fill(startPanel, 'well');
  paper.write(time, timeBox, { size: 20, weight: 'bold', align: 'centre' });
  paper.write(`Hole ${hole}`, holeBox, { size: 11, align: 'centre' });
  if (!link) return;

  const [ask, reassurance] = down(inset({ ...caption, height: CODE_SIDE }, 8), [26, null]);
  paper.write('Scan to score', ask, { size: 10, weight: 'bold', align: 'right' });
  paper.write('No app or account', reassurance, { size: 7, ink: 'second', align: 'right' });
  paper.qrCode(link, code);
}

/** A dot for each stroke received, and a plus for each given back. */
function drawStrokes(paper, cell, strokes) {
  if (strokes < 0)
    paper.write(
      '+'.repeat(-strokes),
      { ...inset(cell, 1.5, 0), height: 9 },
      { size: 7, weight: 'bold', align: 'right' },
    );
  const centres = Array.from({ length: strokes }, (_, at) => ({
    x: cell.x + cell.width - ((at % DOT.inRow) + 0.85) * DOT.step,
    y: cell.y + (Math.floor(at / DOT.inRow) + 0.95) * DOT.step,
  }));
  paper.dots(centres, DOT.radius);
}

function drawLabel(paper, box, { kind, label, note }) {
  if (kind !== 'score') return paper.write(label, inset(box, 4, 0), { size: 7.5, ink: 'second' });
  const [name, under] = down(inset(box, 4, 1.5), [null, note ? 0.32 * box.height : 0]);
  paper.write(label, name, { size: 9.5, weight: 'bold' });
  paper.write(note, under, { size: 6.5, ink: 'second' });
}

function drawGrid(paper, box, { columns, rows }) {
  const parts = [ROW_PARTS.heading, ...rows.map(({ kind }) => ROW_PARTS[kind])];
  const part = Math.min(TALLEST_PART, box.height / sum(parts));
  const grid = { ...box, height: part * sum(parts) };
  const [headings, ...rowBoxes] = down(
    grid,
    parts.map((count) => count * part),
  );
  const isNine = columns.filter(({ kind }) => kind === 'hole').length === 9;
  const widths = [
    isNine ? WIDTHS.nameOverNine : WIDTHS.name,
    ...columns.map(({ kind }) => (isNine ? null : (WIDTHS[kind] ?? null))),
  ];
  const [, ...columnBoxes] = across(grid, widths);

  columns.forEach(({ kind }, at) => kind === 'total' && paper.fill(columnBoxes[at], 'well'));
  paper.fill(headings, 'ink');
  across(headings, widths).forEach((cell, at) => {
    const { label = 'Hole', isStart } = columns[at - 1] ?? {};
    if (isStart) paper.fill(inset(cell, 1.5), 'white');
    const style = { size: 8, weight: 'bold', ink: isStart ? 'ink' : 'white', align: at === 0 ? 'left' : 'centre' };
    paper.write(label, inset(cell, at === 0 ? 4 : 1, 0), style);
  });
  rows.forEach((row, at) => {
    const [label, ...cells] = across(rowBoxes[at], widths);
    drawLabel(paper, label, row);
    cells.forEach((cell, column) => {
      const style =
        row.kind === 'score' ? { size: 10, weight: 'bold' } : { size: row.weight ? 8 : 7, weight: row.weight };
      paper.write(row.cells[column], inset(cell, 1, 0), { ...style, align: 'centre' });
      drawStrokes(paper, cell, row.strokes?.[column] ?? 0);
    });
  });
  paper.outline([...rowBoxes, ...columnBoxes.map((column) => down(column, [headings.height, null])[1])], 'edge');
  paper.outline([grid], 'ink', 1);
  paper.underline(rowBoxes[rows.findLastIndex(({ kind }) => kind === 'fact')], 'ink', { thickness: 1 });
  return grid;
}

function drawSignatures(paper, box, signers) {
  across(
    inset(box, -5, 0),
    signers.map(() => null),
  ).forEach((column, at) => {
    const [space, name] = down(inset(column, 5, 0), [null, 16]);
    paper.underline(space, 'ink');
    paper.write(signers[at], inset(name, 0, 1), { size: 7, ink: 'second' });
  });
}

export function drawCards(paper, { event, cards }) {
  drawHalves(paper, cards, (card, half) => {
    const [head, body, notes, signatures, foot] = down(inset(half, MARGIN, MARGIN - 2), [
      CODE_SIDE + 9,
      null,
      16,
      36,
      8,
    ]);
    drawHead(paper, head, event, card);
    const grid = drawGrid(paper, body, card);
    paper.write(card.notes, { ...notes, y: grid.y + grid.height }, { size: 7.5, ink: 'second' });
    drawSignatures(paper, signatures, card.signers);
    paper.writeStandInNote(foot);
  });
}
