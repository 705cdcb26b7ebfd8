import { sum } from '@golf-community/rules/common/arithmetic';

/** A box holds strokes, this mark for a pick-up, or null while it is empty. */
export const PICKED_UP = 'X';

/** A filled box as the fields of a hole's score. */
export const boxScore = (box) => (box === PICKED_UP ? { strokes: null, pickedUp: true } : { strokes: box });

/** The strokes so far, or null with none yet or after a pick-up. */
export const boxTotal = (boxes) => (boxes.includes(PICKED_UP) ? null : sum(boxes.map(Number)) || null);

/**
 * Lays text into the boxes from `position` on, since a fast thumb or a paste brings several scores at once. A last "1"
 * is `waiting`: it may yet become 10 to 15. A number pad has no X, so 0 also marks a pick-up.
 */
export function typeIntoBoxes(boxes, position, text) {
  const typed = (text.match(/1[0-5]|[\dx-]/gi) ?? []).slice(0, boxes.length - position);
  const waiting = typed.at(-1) === '1' && text.endsWith('1');
  return {
    boxes: boxes.map((box, i) => (typed[i - position] ? Number(typed[i - position]) || PICKED_UP : box)),
    next: position + typed.length - Number(waiting),
    waiting,
  };
}
