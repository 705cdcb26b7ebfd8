import Yoga, {
  Align,
  Display,
  Edge,
  Errata,
  FlexDirection,
  Gutter,
  Justify,
  MeasureMode,
  Overflow,
  PositionType,
  Wrap,
} from 'yoga-layout';
import { isInput, isModal, isParagraph } from './fabric.js';
import { wordsOf, wrap } from './text.js';

// Yoga works in single precision, so a text is offered a hair less than the width that it asked for.
const ROUNDING = 0.01;
const NATIVE_SIZES = {
  RCTSwitch: { width: 63, height: 28 },
  AndroidSwitch: { width: 48, height: 27 },
  RNDateTimePicker: { width: 320, height: 330 },
};
const DRAWN_NATIVELY = /^RNSVG(?!SvgView)|RefreshControl|PullToRefresh|^RNSScreenStackHeader|^RNMaps(?!MapView)/;

const pascalCase = (word) => word.replace(/(?:^|-)(\w)/g, (_, letter) => letter.toUpperCase());
const oneOf = (method, choices) => (node, value) => node[method](choices[pascalCase(value)]);
const setter =
  (method, ...which) =>
  (node, value) =>
    node[method](...which, value);
const asGiven = (name) => [name, setter(`set${pascalCase(name)}`)];
const SIDES = ['Top', 'Right', 'Bottom', 'Left', 'Start', 'End'];
const EDGES = ['', ...SIDES, 'Horizontal', 'Vertical'];
const byEdge = (method, nameFor) => EDGES.map((edge) => [nameFor(edge), setter(method, Edge[edge || 'All'])]);

const SETTERS = new Map([
  ...['flex', 'flexGrow', 'flexShrink', 'flexBasis', 'aspectRatio'].map(asGiven),
  ...['width', 'height', 'minWidth', 'minHeight', 'maxWidth', 'maxHeight'].map(asGiven),
  ...byEdge('setMargin', (edge) => `margin${edge}`),
  ...byEdge('setPadding', (edge) => `padding${edge}`),
  ...byEdge('setBorder', (edge) => `border${edge}Width`),
  ...SIDES.map((side) => [side.toLowerCase(), setter('setPosition', Edge[side])]),
  ['inset', setter('setPosition', Edge.All)],
  ['flexDirection', oneOf('setFlexDirection', FlexDirection)],
  ['flexWrap', oneOf('setFlexWrap', { ...Wrap, Nowrap: Wrap.NoWrap })],
  ['justifyContent', oneOf('setJustifyContent', Justify)],
  ['alignContent', oneOf('setAlignContent', Align)],
  ['alignItems', oneOf('setAlignItems', Align)],
  ['alignSelf', oneOf('setAlignSelf', Align)],
  ['position', oneOf('setPositionType', PositionType)],
  ['overflow', oneOf('setOverflow', Overflow)],
  ['display', oneOf('setDisplay', Display)],
  ['gap', setter('setGap', Gutter.All)],
  ['rowGap', setter('setGap', Gutter.Row)],
  ['columnGap', setter('setGap', Gutter.Column)],
]);

function configWith(errata) {
  const config = Yoga.Config.create();
  config.setErrata(errata);
  config.setPointScaleFactor(0);
  return config;
}

/** React Native keeps all of Yoga's old departures from the flexbox standard. */
const AS_ON_A_PHONE = configWith(Errata.All);
export const BY_THE_STANDARD = configWith(Errata.None);

export const maxLinesOf = (view) => (isInput(view) && !view.props.multiline ? 1 : view.props.numberOfLines);

const inFlow = (view) => (view.props.display === 'contents' ? view.children.flatMap(inFlow) : view);

/** Gives each view its place on the screen, as if nothing had been scrolled. A text also gets its `words`. */
export function layOut(root, device, config = AS_ON_A_PHONE) {
  const { width, height } = device.screen;

  function build(view) {
    const node = Yoga.Node.create(config);
    // A modal's window is the screen, wherever in the tree it is.
    const style = isModal(view) ? { position: 'absolute', width, height } : view.props;
    for (const name in style) if (style[name] != null) SETTERS.get(name)?.(node, style[name]);

    const words = (isParagraph(view) || isInput(view)) && wordsOf(view, device);
    const nativeSize = NATIVE_SIZES[view.type];
    if (words || nativeSize) {
      node.setMeasureFunc((room, mode, headroom, heightMode) => {
        const size =
          nativeSize ?? wrap(words, mode === MeasureMode.Undefined ? Infinity : room + ROUNDING, maxLinesOf(view));
        return {
          ...size,
          height: heightMode === MeasureMode.Undefined ? size.height : Math.min(size.height, headroom),
        };
      });
      return { view, node, words, parts: null };
    }
    const parts = view.children
      .flatMap(inFlow)
      .filter(({ type }) => !DRAWN_NATIVELY.test(type))
      .map(build);
    parts.forEach((part, at) => node.insertChild(part.node, at));
    return { view, node, parts };
  }

  function place({ view, node, words, parts }, parent) {
    const { left: x, top: y, width, height } = node.getComputedLayout();
    const [left, top] = parent && !isModal(view) ? [parent.left + x, parent.top + y] : [0, 0];
    const box = { ...view, parent, words, x, y, width, height, left, top, right: left + width, bottom: top + height };
    if (parts) box.children = parts.map((part) => place(part, box));
    return box;
  }

  const tree = build(root);
  tree.node.calculateLayout(width, height);
  const placed = place(tree);
  tree.node.freeRecursive();
  return placed;
}
