/** Runs in the page, so it can use nothing from this module's scope. */
function inspectTextNodes() {
  // A font's ascent and descent can exceed its line height by this much.
  const TOLERANCE_PX = 2;
  const AXES = [
    { overflow: 'overflowX', start: 'left', end: 'right', windowSize: window.innerWidth },
    { overflow: 'overflowY', start: 'top', end: 'bottom', windowSize: window.innerHeight },
  ];

  function createRange(node, start, end) {
    const range = document.createRange();
    range.setStart(node, start);
    range.setEnd(node, end);
    return range;
  }

  function exceedsBounds(box, bounds, { start, end }) {
    return box[start] < bounds[start] - TOLERANCE_PX || box[end] > bounds[end] + TOLERANCE_PX;
  }

  function hasEllipsis(element) {
    const { textOverflow, webkitLineClamp } = getComputedStyle(element);
    return textOverflow === 'ellipsis' || webkitLineClamp !== 'none';
  }

  /** Returns how `box` is cut on `axis`, or null if it is whole or a gesture can reveal it. */
  function getClipping(box, element, axis) {
    for (let ancestor = element; ancestor !== document.body; ancestor = ancestor.parentElement) {
      const { [axis.overflow]: overflow, transform } = getComputedStyle(ancestor);
      const isSwiped = axis.start === 'left' && new DOMMatrix(transform).e !== 0;
      if (overflow === 'auto' || overflow === 'scroll' || isSwiped) {
        return null;
      }
      if (overflow !== 'visible' && exceedsBounds(box, ancestor.getBoundingClientRect(), axis)) {
        return hasEllipsis(ancestor) ? 'truncated' : 'clipped';
      }
    }
    const windowBounds = { [axis.start]: 0, [axis.end]: axis.windowSize };
    return exceedsBounds(box, windowBounds, axis) ? 'off screen' : null;
  }

  function findSplitWords(node) {
    // At 200% an email address or a word of 17 characters is wider than a small phone.
    const text = node.data.replace(/\S+@\S+|\S{17,}/g, (word) => ' '.repeat(word.length));
    return [...text.matchAll(/[\p{L}\d.,$’]+/gu)]
      .filter(({ 0: word, index }) => {
        const lineBoxes = [...createRange(node, index, index + word.length).getClientRects()];
        return new Set(lineBoxes.map(({ top }) => top)).size > 1;
      })
      .map(([word]) => `split word: ${word}`);
  }

  /** The bounds of the words, without the spaces that hang past the end of a line. */
  function measureWords(node) {
    const boxes = [...node.data.matchAll(/\S+/g)].map(({ 0: word, index }) =>
      createRange(node, index, index + word.length).getBoundingClientRect(),
    );
    const getEdges = (side) => boxes.map((box) => box[side]);
    return {
      left: Math.min(...getEdges('left')),
      right: Math.max(...getEdges('right')),
      top: Math.min(...getEdges('top')),
      bottom: Math.max(...getEdges('bottom')),
    };
  }

  function findClippedText(node) {
    const box = measureWords(node);
    // An ellipsis may shorten a long name or note, but not a single word or figure.
    const isPhrase = node.data.includes(' ');
    return AXES.map((axis) => getClipping(box, node.parentElement, axis))
      .filter((clipping) => clipping && !(clipping === 'truncated' && isPhrase))
      .map((clipping) => `${clipping}: ${node.data}`);
  }

  const faults = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode;
    const options = { visibilityProperty: true, opacityProperty: true };
    if (/[\p{L}\d]/u.test(node.data) && node.parentElement.checkVisibility(options)) {
      faults.push(...findSplitWords(node), ...findClippedText(node));
    }
  }
  return [...new Set(faults)];
}

/** Returns the visible words that are split across lines, and the texts that are cut off. */
export function findTextFaults(page) {
  return page.evaluate(inspectTextNodes);
}
