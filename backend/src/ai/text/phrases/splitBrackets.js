import { normalizeWhitespace } from '@tallybag/common';

/** The ending of "potato(es)". */
const PLURAL_SUFFIX = /(?<=\p{L})\((e?s)\)/giu;

/** Returns `{ rest, notes }`, with the text in brackets as notes. An unclosed bracket runs to the end. */
export function splitBrackets(text) {
  if (!/[([（]/.test(text)) {
    return { rest: text, notes: [] };
  }
  const notes = [];
  let rest = '';
  let depth = 0;
  for (const part of text.replace(PLURAL_SUFFIX, '$1').split(/([()[\]（）])/)) {
    const isOpening = /^[([（]$/.test(part);
    const isClosing = /^[)\]）]$/.test(part) && depth > 0;
    depth -= isClosing ? 1 : 0;
    if (depth > 0) {
      notes[notes.length - 1] += part;
    } else if (isOpening) {
      notes.push('');
      rest += ' ';
    } else if (!isClosing) {
      rest += part;
    }
    depth += isOpening ? 1 : 0;
  }
  return { rest: normalizeWhitespace(rest).replaceAll(' ,', ','), notes };
}
