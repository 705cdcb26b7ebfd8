import { execFileSync } from 'node:child_process';
import { button } from './journey.js';
import { scan } from './qr.js';

const DOTS_AN_INCH = 200;
const A4_DOTS = { width: 1654, height: 2338 };
const CORNER_DOTS = 260;

/** Presses a paper's row on the Print screen, and answers the path of the PDF that the browser saves. */
export async function printed(page, paper) {
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, new RegExp(`^${paper}`)).click()]);
  return download.path();
}

export const textOf = (pdf) => execFileSync('pdftotext', ['-layout', pdf, '-'], { encoding: 'utf8' });

/** Reads the QR code from a picture of a card's top right corner. Cards are counted from 0, two to an A4 page. */
export function codeOnCard(pdf, position) {
  const page = Math.floor(position / 2) + 1;
  const corner = {
    x: A4_DOTS.width - CORNER_DOTS,
    y: ((position % 2) * A4_DOTS.height) / 2,
    W: CORNER_DOTS,
    H: CORNER_DOTS,
  };
  const options = Object.entries({ r: DOTS_AN_INCH, f: page, l: page, ...corner }).flatMap(([name, value]) => [
    `-${name}`,
    String(value),
  ]);
  return scan(execFileSync('pdftoppm', ['-png', ...options, pdf]));
}
