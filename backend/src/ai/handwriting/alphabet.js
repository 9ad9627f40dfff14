// The decoder's symbols. Letter case and accents are folded, and every list marker is BULLET.
export const BULLET = '•';
export const LETTERS = 'abcdefghijklmnopqrstuvwxyz';
const CTC_BLANK = '\0';

export const ALPHABET = [CTC_BLANK, ...LETTERS, ...`0123456789 .,:-/()&+=%$€£@'!?#${BULLET}`];
export const BLANK_INDEX = 0;
export const SPACE_INDEX = ALPHABET.indexOf(' ');

// The recognizer was trained mostly on Chinese, and outputs some marks as their homoglyphs.
const SYMBOLS_BY_HOMOGLYPHS = {
  '①②③④⑤⑥⑦⑧⑨⑩口□■○●◎◆◇△▲☆★√✓·*>→': BULLET,
  '一—–−_~': '-',
  '[{【': '(',
  ']}】': ')',
  '’‘`': "'",
  '。': '.',
  '、': ',',
  ';': ':',
  '×': 'x',
  二: '=',
};

export function foldLetters(text) {
  return text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase();
}

/** Returns the index in ALPHABET that represents `character`, or -1. */
export function getSymbolIndex(character) {
  const homoglyphs = Object.keys(SYMBOLS_BY_HOMOGLYPHS).find((key) => key.includes(character));
  return ALPHABET.indexOf(SYMBOLS_BY_HOMOGLYPHS[homoglyphs] ?? foldLetters(character));
}
