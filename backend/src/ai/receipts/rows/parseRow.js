import { getLeftEdge, getRightEdge } from '../../ocr/geometry.js';
import { calculateMean } from '../../statistics.js';
import { classifyLabel } from './keywords.js';
import { isUnitPriceLabel, restoreUnits } from './quantities.js';
import { splitAmount } from './splitAmount.js';

const TAX_CODE = /^[A-Z]{1,3}$/;

/** Returns `label` without a tax code that stands apart from the name, in a column of its own. */
function removeTaxCode(label, words) {
  const code = words.find(({ text, box }, index) => {
    const previousBox = words[index - 1]?.box;
    if (!previousBox || !TAX_CODE.test(text) || !label.endsWith(` ${text}`)) {
      return false;
    }
    return getLeftEdge(box) - getRightEdge(previousBox) > box.height;
  });
  return code ? label.slice(0, -code.text.length).trim() : label;
}

/** Returns the word that has the character before `endIndex`, and that character's x. */
function locateCharacter(words, endIndex) {
  let index = endIndex;
  for (const word of words) {
    if (index <= word.text.length) {
      return { word, x: getLeftEdge(word.box) + (word.box.width * index) / word.text.length };
    }
    index -= word.text.length + 1;
  }
  throw new RangeError(`endIndex ${endIndex} is past the end of the row`);
}

/**
 * Returns the row of `words` as `{ words, text, label, kind, confidence, amount }`. `amount` is
 * null, or that of `splitAmount` with the `x` of its right end and its `confidence`.
 */
export function parseRow(words, decimals) {
  const text = restoreUnits(words.map((word) => word.text).join(' '));
  const { label, amount } = splitAmount(text, decimals);
  const confidence = words.length > 0 ? calculateMean(words.map((word) => word.confidence)) : 0;
  const row = { words, text, label, kind: classifyLabel(label), confidence, amount: null };
  if (!amount || isUnitPriceLabel(label)) {
    return { ...row, label: text };
  }
  const { word, x } = locateCharacter(words, amount.endIndex);
  return {
    ...row,
    label: removeTaxCode(label, words),
    amount: { ...amount, x, confidence: word.digitConfidence },
  };
}
