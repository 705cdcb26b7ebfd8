// Each of these runs in the page, so it can use nothing from outside itself.

/** Enlarges text as a phone's setting would, which the web build ignores: by `scale`, up to each text's own limit. */
export function enlargeText(scale) {
  function limitOf(node) {
    let fiber = node[Object.keys(node).find((key) => key.startsWith('__reactFiber'))];
    while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier) fiber = fiber.return;
    if (fiber?.memoizedProps.allowFontScaling === false) return 1;
    return fiber?.memoizedProps.maxFontSizeMultiplier ?? Infinity;
  }
  // Icons are drawn by a font, and keep their size.
  const texts = [...document.querySelectorAll('[dir=auto], [dir=auto] span, input, textarea')]
    .map((node) => ({ node, style: getComputedStyle(node) }))
    .filter(({ style }) => !style.fontFamily.includes('material'))
    .map(({ node, style }) => ({ node, size: parseFloat(style.fontSize), line: parseFloat(style.lineHeight) }));
  const sheet = document.createElement('style');
  sheet.id = 'large-text';
  sheet.textContent = texts
    .map(({ node, size, line }, at) => {
      const times = Math.min(scale, limitOf(node));
      node.dataset.enlarged = at;
      return `[data-enlarged="${at}"] { font-size: ${size * times}px !important; line-height: ${line * times}px !important }`;
    })
    .join('\n');
  document.head.append(sheet);
}

export function restoreText() {
  document.getElementById('large-text').remove();
  for (const node of document.querySelectorAll('[data-enlarged]')) delete node.dataset.enlarged;
}

/** Words that are cut off, broken across lines or printed over others. Scrolling and a name's ellipsis are no fault. */
export function illegibleWords() {
  const SLACK = 2;
  const AXES = [
    ['overflowX', 'left', 'right'],
    ['overflowY', 'top', 'bottom'],
  ];
  const ancestorsOf = (node) => (node.parentElement ? [node, ...ancestorsOf(node.parentElement)] : []);
  const scrolls = (overflow) => overflow === 'auto' || overflow === 'scroll';
  const ellipsised = (style) => style.textOverflow === 'ellipsis';
  const outside = (box, frame, start, end) => box[start] < frame[start] - SLACK || box[end] > frame[end] + SLACK;

  const words = [];
  const inFront = [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document.body;
  const walker = document.createTreeWalker(inFront, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode;
    if (!node.parentElement.checkVisibility({ opacityProperty: true })) continue;
    if (node.parentElement.closest('[aria-hidden=true], svg, textarea, .leaflet-container')) continue;
    const around = ancestorsOf(node.parentElement).map((element) => ({
      element,
      style: getComputedStyle(element),
      frame: element.getBoundingClientRect(),
    }));
    for (const { 0: text, index } of node.data.matchAll(/[\p{L}\p{N}]+/gu)) {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + text.length);
      const [first, ...others] = range.getClientRects();
      if (!first) continue;
      // A line's box has air above and below its letters.
      const air = first.height / 5;
      const box = { left: first.left, right: first.right, top: first.top + air, bottom: first.bottom - air };
      const shortened = around.find(({ style }) => ellipsised(style));
      if (shortened && AXES.some(([, start, end]) => outside(box, shortened.frame, start, end))) continue;
      const scroller = around.find(({ style }) => scrolls(style.overflowX) || scrolls(style.overflowY))?.element;
      const isAddress = /@|:\/\/|\.\p{L}/u.test(node.data);
      const broken = !isAddress && others.some(({ top }) => top > first.top + SLACK);
      words.push({ text, box, around, scroller, broken });
    }
  }

  const isCut = ({ box, around }) =>
    AXES.some(([axis, start, end]) => {
      const limit = around.find(({ style }) => style[axis] !== 'visible');
      return limit && !scrolls(limit.style[axis]) && outside(box, limit.frame, start, end);
    });
  const overlap = (a, b) =>
    a.scroller === b.scroller &&
    AXES.every(([, start, end]) => Math.min(a.box[end], b.box[end]) - Math.max(a.box[start], b.box[start]) > SLACK);

  const faults = words.map((word, at) => {
    if (isCut(word)) return `"${word.text}" is cut off`;
    // A very long name has to break somewhere.
    if (word.broken && word.text.length <= 12) return `"${word.text}" is broken across lines`;
    const under = words.slice(at + 1).find((other) => overlap(word, other));
    return under && `"${word.text}" runs into "${under.text}"`;
  });
  return [...new Set(faults.filter(Boolean))];
}
