const PARAGRAPHS = ['RCTText', 'RCTSelectableText'];

export const isParagraph = ({ type }) => PARAGRAPHS.includes(type);
export const isInput = ({ type }) => /TextInput/.test(type);
export const isModal = ({ type }) => /ModalHostView$/.test(type);
export const roleOf = ({ props }) => props.role ?? props.accessibilityRole;
export const isDecoration = ({ props }) =>
  props.accessibilityElementsHidden || props.importantForAccessibility === 'no-hide-descendants';

/** A view and all that it holds, in the order that they are drawn. */
export const within = (view) => [view, ...view.children.flatMap(within)];

export const textOf = (view) => (view.props.text ?? '') + view.children.map(textOf).join('');

/** What a screen reader would call it. */
export function nameOf(view) {
  if (isDecoration(view)) return '';
  if (view.props.accessibilityLabel) return view.props.accessibilityLabel;
  return isParagraph(view) ? textOf(view) : view.children.map(nameOf).filter(Boolean).join(' ');
}

const isHidden = (view) =>
  view.props.display === 'none' || view.props.activityState === 0 || (isModal(view) && !view.props.visible);

/** Leaves out the screens that a navigator keeps beneath the one in front. */
function shown(view) {
  const children = view.type === 'RNSScreenStack' ? view.children.slice(-1) : view.children;
  return { ...view, stacked: view.children.length, children: children.filter((child) => !isHidden(child)).map(shown) };
}

/** Stands in for Fabric's UI manager, and keeps the tree of native views that React last committed. */
export function createFabric(global) {
  let root = { tag: 1, type: 'Root', props: {}, children: [] };
  let dispatch;

  // As on a phone, the app holds only an empty object for each view.
  const views = new WeakMap();
  const viewOf = (handle) => views.get(handle);
  function handleFor(view) {
    const handle = new global.Object();
    views.set(handle, view);
    return handle;
  }
  function clone(handle, changes, children = []) {
    const view = viewOf(handle);
    return handleFor({ ...view, props: { ...view.props, ...changes }, children });
  }

  return {
    rootTag: root.tag,
    viewOf,
    committed: () => root,
    shown: () => shown(root),
    send: (view, event, details) => dispatch(view.fiber, event, { target: view.tag, ...details }),
    uiManager: {
      createNode: (tag, type, rootTag, props, fiber) =>
        handleFor({ tag, type, props: { ...props }, fiber, children: [] }),
      cloneNodeWithNewProps: (handle, changes) => clone(handle, changes, [...viewOf(handle).children]),
      cloneNodeWithNewChildren: (handle) => clone(handle),
      cloneNodeWithNewChildrenAndProps: (handle, changes) => clone(handle, changes),
      appendChild: (parent, child) => viewOf(parent).children.push(viewOf(child)),
      createChildSet: () => [],
      appendChildToSet: (set, child) => set.push(viewOf(child)),
      completeRoot: (rootTag, children) => (root = { ...root, children }),
      registerEventHandler: (handler) => (dispatch = handler),
      unstable_DiscreteEventPriority: 1,
      unstable_getCurrentEventPriority: () => 0,
    },
  };
}
