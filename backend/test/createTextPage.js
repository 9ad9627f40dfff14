const CHARACTER_PIXELS = 10;

function splitWords(row, rowIndex) {
  return [...row.matchAll(/\S+(?: \S+)*/g)].map(({ 0: text, index }) => ({
    text,
    confidence: 1,
    digitConfidence: 1,
    box: {
      centerX: (index + text.length / 2) * CHARACTER_PIXELS,
      centerY: rowIndex * 2 * CHARACTER_PIXELS,
      width: text.length * CHARACTER_PIXELS,
      height: 2 * CHARACTER_PIXELS,
      angle: 0,
    },
  }));
}

/**
 * Returns the page that `readReceipt` takes, as if `text` had been printed in a monospaced font and
 * recognized. `rereadings` maps a part of a row to what a second reading gives for it.
 */
export function createTextPage(text, { rereadings = {} } = {}) {
  const rows = text.split('\n').filter((row) => row.trim() !== '');
  return {
    rowCount: rows.length,
    readRow: async (index) => splitWords(rows[index], index),
    rereadRow: async (index) =>
      Object.entries(rereadings).map(([misread, reread]) =>
        splitWords(rows[index].replace(misread, reread), index),
      ),
  };
}
