/** Returns the visible words that are broken across two lines. */
export function findSplitWords(page) {
  return page.evaluate(() => {
    const splitWords = [];
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      const node = walker.currentNode;
      if (!node.parentElement.checkVisibility({ visibilityProperty: true })) {
        continue;
      }
      for (const { 0: word, index } of node.data.matchAll(/[\p{L}\d.,$]+/gu)) {
        const range = document.createRange();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        if (new Set([...range.getClientRects()].map(({ top }) => top)).size > 1) {
          splitWords.push(word);
        }
      }
    }
    return splitWords;
  });
}
