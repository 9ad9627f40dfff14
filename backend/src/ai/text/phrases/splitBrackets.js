import { normalizeWhitespace } from '@tallybag/common';

/** The ending of "potato(es)". */
const PLURAL_SUFFIX = /(?<=\p{L})\((e?s)\)/giu;

/**
 * Returns `{ rest, notes }`, with bracketed text as notes. An unclosed bracket ends with `text`.
 */
export function splitBrackets(text) {
  if (!/[([（]/.test(text)) {
    return { rest: text, notes: [] };
  }
  const notes = [];
  let rest = '';
  let depth = 0;
  for (const part of text.replace(PLURAL_SUFFIX, '$1').split(/([()[\]（）])/)) {
    const isOpeningBracket = /^[([（]$/.test(part);
    const isClosingBracket = /^[)\]）]$/.test(part) && depth > 0;
    depth -= isClosingBracket ? 1 : 0;
    if (depth > 0) {
      notes[notes.length - 1] += part;
    } else if (isOpeningBracket) {
      notes.push('');
      rest += ' ';
    } else if (!isClosingBracket) {
      rest += part;
    }
    depth += isOpeningBracket ? 1 : 0;
  }
  return { rest: normalizeWhitespace(rest).replaceAll(' ,', ','), notes };
}
