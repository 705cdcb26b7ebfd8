import { sum } from '@golf-community/rules/common/arithmetic';
import { SCORE_RANGES } from '@golf-community/rules/round/holeScore';

export const [, MOST_STROKES] = SCORE_RANGES.strokes;

/** A box holds strokes, this mark for a pick-up, or null while it is empty. */
export const PICKED_UP = 'X';

/** A filled box as the fields of a hole's score. */
export const boxScore = (box) => (box === PICKED_UP ? { strokes: null, pickedUp: true } : { strokes: box });

/** The strokes so far, or null with none yet or after a pick-up. */
export const boxTotal = (boxes) => (boxes.includes(PICKED_UP) ? null : sum(boxes.map(Number)) || null);

/**
 * Lays text into the boxes from `position` on, since a fast thumb or a paste brings several scores at once. A last "1"
 * is `waiting`: it may yet become 10 to 15. A number pad has no X, so 0 also marks a pick-up. Typing stops at
 * 16 to 19, which is `tooHigh` and leaves its box empty: read as an ace, it would shift every score after it.
 */
export function typeIntoBoxes(boxes, position, text) {
  const figures = (text.match(/1\d|[\dx-]/gi) ?? []).slice(0, boxes.length - position);
  const stop = figures.findIndex((figure) => Number(figure) > MOST_STROKES);
  const tooHigh = stop >= 0;
  const typed = tooHigh ? figures.slice(0, stop) : figures;
  const laid = [...typed.map((figure) => Number(figure) || PICKED_UP), ...(tooHigh ? [null] : [])];
  const waiting = !tooHigh && typed.at(-1) === '1' && text.endsWith('1');
  return {
    boxes: [...boxes.slice(0, position), ...laid, ...boxes.slice(position + laid.length)],
    next: position + typed.length - Number(waiting),
    waiting,
    tooHigh,
  };
}
