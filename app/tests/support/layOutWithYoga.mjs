// Run by `overgrownBoxes`, since Jest cannot load Yoga. Lays a tree out with and without React Native's errata.
import { json } from 'node:stream/consumers';
import Yoga, { Align, Display, Edge, Errata, FlexDirection, Gutter, Overflow, PositionType, Wrap } from 'yoga-layout';

const SCREEN = [390, 844];
const LETTER_WIDTH = 0.55;

const pascalCase = (word) => word.replace(/(?:^|-)(\w)/g, (_, letter) => letter.toUpperCase());
const asGiven = (name) => [name, (node, value) => node[`set${pascalCase(name)}`](value)];
const oneOf = (method, choices) => (node, value) => node[method](choices[pascalCase(value)]);
const byEdge = (name) =>
  ['', 'Top', 'Right', 'Bottom', 'Left', 'Horizontal', 'Vertical'].map((edge) => [
    name + edge,
    (node, value) => node[`set${pascalCase(name)}`](Edge[edge || 'All'], value),
  ]);
const inset = (edge) => [edge, (node, value) => node.setPosition(Edge[pascalCase(edge)], value)];

// The styles that decide a box's size.
const SETTERS = {
  ...Object.fromEntries([
    ...['flex', 'flexGrow', 'flexShrink', 'flexBasis', 'aspectRatio'].map(asGiven),
    ...['width', 'height', 'minWidth', 'minHeight', 'maxWidth', 'maxHeight'].map(asGiven),
    ...['margin', 'padding'].flatMap(byEdge),
    ...['top', 'right', 'bottom', 'left'].map(inset),
  ]),
  flexDirection: oneOf('setFlexDirection', FlexDirection),
  flexWrap: oneOf('setFlexWrap', Wrap),
  alignItems: oneOf('setAlignItems', Align),
  alignSelf: oneOf('setAlignSelf', Align),
  position: oneOf('setPositionType', PositionType),
  overflow: oneOf('setOverflow', Overflow),
  display: oneOf('setDisplay', Display),
  gap: (node, value) => node.setGap(Gutter.All, value),
  rowGap: (node, value) => node.setGap(Gutter.Row, value),
  columnGap: (node, value) => node.setGap(Gutter.Column, value),
};

const { tree, fontScale } = await json(process.stdin);

function measure({ text, style: { fontSize = 14, lineHeight = fontSize * 1.3 } }, room) {
  const length = text.length * fontSize * fontScale * LETTER_WIDTH;
  const width = room < length ? room : length;
  return { width, height: (width > 0 ? Math.ceil(length / width) : 1) * lineHeight * fontScale };
}

function nodeFor(box, config) {
  const node = Yoga.Node.create(config);
  for (const [name, value] of Object.entries(box.style)) SETTERS[name]?.(node, value);
  if (box.isText) node.setMeasureFunc((room) => measure(box, room));
  box.children.forEach((child, at) => node.insertChild(nodeFor(child, config), at));
  return node;
}

function laidOut(errata) {
  const config = Yoga.Config.create();
  config.setErrata(errata);
  const root = nodeFor(tree, config);
  root.calculateLayout(...SCREEN);
  return root;
}

/** Names only the innermost, since a box that grows takes its parents with it. */
function overgrown(box, nodes) {
  const within = box.children.flatMap((child, at) =>
    overgrown(
      child,
      nodes.map((node) => node.getChild(at)),
    ),
  );
  const [onPhone, intended] = nodes.map((node) => node.getComputedHeight());
  if (within.length > 0 || !(onPhone > intended + 1)) return within;
  return [`"${box.text.slice(0, 40)}" is ${onPhone} points tall, not ${intended}`];
}

console.log(JSON.stringify(overgrown(tree, [laidOut(Errata.All), laidOut(Errata.None)])));
