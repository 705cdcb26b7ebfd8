import { across, down, inset } from './paper.js';

const MARGIN = 36;
const HEIGHTS = { masthead: 70, title: 34, headings: 18, row: 20, notedRow: 33, foot: 20 };

const partsOf = (page) => down(inset(page, MARGIN, MARGIN - 8), [HEIGHTS.masthead, null, HEIGHTS.foot]);

function drawMasthead(paper, box, { name, facts }, title) {
  const [eyebrow, nameBox, factsBox] = down(box, [14, 28, 20]);
  paper.write(title.toUpperCase(), eyebrow, { weight: 'bold', ink: 'accent' });
  paper.write(name, nameBox, { size: 20, weight: 'bold' });
  paper.write(facts, factsBox, { size: 10, ink: 'second' });
}

function drawCells(paper, box, columns, cells, style) {
  const boxes = across(
    inset(box, 2, 0),
    columns.map(({ width = null }) => width),
  );
  columns.forEach(({ heading, width, ...look }, at) => {
    const { text = cells[at], note } = cells[at] ?? {};
    const [main, under] = down(inset(boxes[at], 4, 1), [null, note ? 12 : 0]);
    paper.write(text, main, { size: 10, ...look, ...style });
    paper.write(note, { ...under, y: under.y - 2 }, { size: 7.5, ink: 'second' });
  });
}

/**
 * Draws `tables`, each `{ title?, columns, rows }`, under a masthead on as many pages as they need. A column has a
 * `heading`, a `width` unless it shares what is left, and a style for `write`. A cell is a text, or `{ text, note }`.
 */
export function drawTables(paper, { event, title, tables }) {
  let [pageCount, body, foot, y] = [0];
  const take = (height) => ({ ...body, y: (y += height) - height, height });
  const hasRoomFor = (height) => y + height <= body.y + body.height;

  function turnPage() {
    if (foot) paper.writeStandInNote(foot);
    const [masthead, ...rest] = partsOf(paper.addPage());
    [body, foot] = rest;
    y = body.y;
    drawMasthead(paper, masthead, event, title);
    paper.write(`Page ${++pageCount}`, foot, { size: 8, ink: 'second', align: 'right' });
  }

  turnPage();
  for (const { title: tableTitle, columns, rows } of tables) {
    const height = rows.flat().some((cell) => cell?.note) ? HEIGHTS.notedRow : HEIGHTS.row;
    rows.forEach((cells, at) => {
      const isPageFull = !hasRoomFor(
        at === 0 ? HEIGHTS.title + HEIGHTS.headings + Math.min(3, rows.length) * height : height,
      );
      if (isPageFull) turnPage();
      if (isPageFull || at === 0) {
        if (tableTitle) paper.write(tableTitle, down(take(HEIGHTS.title), [10, null])[1], { size: 13, weight: 'bold' });
        const headings = take(HEIGHTS.headings);
        paper.fill(headings, 'ink');
        drawCells(
          paper,
          headings,
          columns,
          columns.map(({ heading }) => heading),
          { size: 8, weight: 'bold', ink: 'white' },
        );
      }
      const row = take(height);
      if (at % 2 === 1) paper.fill(row, 'well');
      drawCells(paper, row, columns, cells);
      if (at === rows.length - 1) paper.underline(row, 'edge');
    });
  }
  paper.writeStandInNote(foot);
}
