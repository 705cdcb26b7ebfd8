import { isDecoration, isInput, isModal, isParagraph, nameOf, roleOf, textOf } from './fabric.js';
import { BY_THE_STANDARD, layOut, maxLinesOf } from './layout.js';
import { wrap } from './text.js';

const SLACK = 2;
const THUMB = 44;
// A longer word, such as a surname, may have to break.
const LONGEST_WHOLE_WORD = 12;
const ADDRESS = /@|:\/\/|\.\p{L}/u;
const CONTROLS = ['button', 'radio', 'checkbox', 'switch', 'tab', 'link'];
const FLAGS = ['accessible', 'editable', 'focusable', 'multiline', 'secureTextEntry'];
const ACROSS = { start: 'left', end: 'right', size: 'width', margins: ['Left', 'Right', 'Horizontal', ''] };
const DOWN = { start: 'top', end: 'bottom', size: 'height', margins: ['Top', 'Bottom', 'Vertical', ''] };

const boxesIn = (box) => [box, ...(box.words ? [] : box.children.flatMap(boxesIn))];
const around = ({ parent }) => (parent ? [parent, ...(isModal(parent) ? [] : around(parent))] : []);
const isControl = (box) => CONTROLS.includes(roleOf(box)) || isInput(box);
const scrolls = ({ type, props }, axis) =>
  /ScrollView$/.test(type) && (props.flexDirection === 'row') === (axis === ACROSS);
const beyond = (box, frame, { start, end }) => Math.max(frame[start] - box[start], box[end] - frame[end]);
const called = (box) => `"${(nameOf(box) || textOf(box)).slice(0, 40) || box.type}"`;
const points = (length) => `${Math.round(length)} points`;

/** What a browser forgives and a phone does not. */
function misuse({ type, props }) {
  if (type === 'RCTRawText') return 'is outside a Text';
  const flags = [...FLAGS.map((name) => [name, props[name]]), ...Object.entries(props.accessibilityState ?? {})];
  const wrong = flags.find(([, value]) => value != null && typeof value !== 'boolean');
  return wrong && `has ${wrong.join(' set to ')}`;
}

function overflow(box) {
  const { parent, props } = box;
  if (!parent || props.position === 'absolute') return null;
  const isPulledOut = ({ margins }) => margins.some((edge) => props[`margin${edge}`] < 0);
  const axis = [ACROSS, DOWN].find(
    (way) => !scrolls(parent, way) && !isPulledOut(way) && beyond(box, parent, way) > SLACK,
  );
  return axis && `overflows its box’s ${axis.size} by ${points(beyond(box, parent, axis))}`;
}

function crampedText(box) {
  if (!isParagraph(box) || box.words.length === 0 || isDecoration(box)) return null;
  const { words, width, height } = box;
  if (wrap(words, width + SLACK, maxLinesOf(box)).height > height + SLACK) return 'is cut off';
  if (maxLinesOf(box) === 1) {
    // An ellipsis will do for a name, as long as some of it shows. It will not do for a figure.
    const isShortened = wrap(words, Infinity).width > width + SLACK;
    const saysTooLittle = width < 2 * words[0].height || !/\p{L}/u.test(textOf(box));
    return isShortened && saysTooLittle && `is squeezed into ${points(width)}`;
  }
  const broken = words.find((word) => word.width > width + SLACK && word.word.length <= LONGEST_WHOLE_WORD);
  return broken && !ADDRESS.test(textOf(box)) && `breaks "${broken.word}" across lines ${points(width)} wide`;
}

function collapse(box) {
  if (!scrolls(box, DOWN)) return null;
  const needed = Math.min(2 * THUMB, box.children[0].height);
  return box.height < needed - SLACK && `is left ${points(box.height)} to scroll in`;
}

function outOfReach(box, screen) {
  if (!isControl(box)) return null;
  const { hitSlop = 0 } = box.props;
  const slop = (edge) => (typeof hitSlop === 'number' ? hitSlop : (hitSlop?.[edge] ?? 0));
  const isSmall = ({ start, end, size }) => box[size] + slop(start) + slop(end) < THUMB / 2;
  if ([ACROSS, DOWN].some(isSmall)) return `is only ${Math.round(box.width)} by ${points(box.height)}`;

  // What scrolls can be brought anywhere in its scroll view, so it is that which must be clear of the phone's bars.
  const safeArea = { left: 0, right: screen.width, top: screen.top, bottom: screen.height - screen.bottom };
  const isOff = (axis) => {
    const { start, end, size } = axis;
    const scroller = around(box).findLast((outer) => scrolls(outer, axis));
    const range = scroller ?? box;
    const inView = Math.min(range[end], safeArea[end]) - Math.max(range[start], safeArea[start]);
    return (
      inView < Math.min(THUMB, box[size]) - SLACK ||
      (scroller && beyond(box, scroller.children[0], axis) > box[size] / 2)
    );
  };
  return [ACROSS, DOWN].some(isOff) && 'is out of reach';
}

/** Names only the innermost, since a box that grows takes its parents with it. */
function overgrown(box, standard) {
  const inner = box.words ? [] : box.children.flatMap((child, at) => overgrown(child, standard.children[at]));
  if (inner.length > 0 || box.height <= standard.height + SLACK) return inner;
  return [`${called(box)} grows to ${points(box.height)} where it needs ${points(standard.height)}`];
}

/** What is wrong with a screen that has been laid out. */
export function faultsIn(root, device) {
  const found = boxesIn(root).flatMap((box) =>
    [misuse, overflow, crampedText, collapse, outOfReach]
      .map((check) => check(box, device.screen))
      .filter(Boolean)
      .map((fault) => `${called(box)} ${fault}`),
  );
  return [...new Set([...found, ...overgrown(root, layOut(root, device, BY_THE_STANDARD))])];
}
