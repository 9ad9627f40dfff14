import { parseAmount } from '@tallybag/common';

import { splitNormalizedWords } from '../words/matchWords.js';

function joinLines(firstLine, secondLine) {
  const text = `${firstLine.text} ${secondLine.text}`;
  return { ...firstLine, source: text, text, normalizedWords: splitNormalizedWords(text) };
}

/**
 * Joins each line that contains only an amount with its name. Copying a web page or a table can put
 * the two on separate lines. The amounts follow their names when the text ends with one.
 */
export function joinAmountLines(lines, options) {
  const isAmount = (line) => line !== undefined && parseAmount(line.text, options) !== null;
  const isNameFirst = isAmount(lines.at(-1));
  const joinedLines = [];
  for (const line of lines) {
    const previousLine = joinedLines.at(-1);
    const [amountLine, nameLine] = isNameFirst ? [line, previousLine] : [previousLine, line];
    const isPair = nameLine && isAmount(amountLine) && !/\p{N}/u.test(nameLine.text);
    joinedLines.push(isPair && !line.marker ? joinLines(joinedLines.pop(), line) : line);
  }
  return joinedLines;
}
