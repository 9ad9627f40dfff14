import { calculateMedian } from '../statistics.js';
import { formatName } from './rows/formatName.js';

const MAX_HEADER_ROW_COUNT = 6;
const MIN_CONFIDENCE = 0.85;
const MIN_LOGO_HEIGHT_RATIO = 1.4;
const MAX_LOGO_ROW_COUNT = 2;
const MAX_ACRONYM_LENGTH = 4;
const GREETING =
  /\b(?:welcome to|shopping (?:at|with)|willkommen bei|einkauf bei) (?!us\b)(.{3,})/i;
const OTHER_HEADER_WORDS =
  /\d|www|\.com|[?!]|,\D+\.$|\b(receipt|invoice|welcome|copy|euro?|\w*beleg)\b/i;
const LEGAL_FORM = /,?( ?gmbh| (ag|kg|inc|llc|ltd|plc))\b.*/i;
const SPACE_BETWEEN_SINGLE_LETTERS = /(?<=\b\w) (?=\w\b)/g;
const INITIAL_LETTER = /(?<![\p{L}'])\p{L}/gu;
const TWO_DIGITS = /\d.?\d/;
const TWO_LETTERS = /\p{L}.?\p{L}/u;

const getHeight = ({ words }) => Math.max(...words.map(({ box }) => box.height));

function formatMerchant(text) {
  // A logo can have spaces between its letters.
  const name = formatName(text.replace(LEGAL_FORM, '').replace(SPACE_BETWEEN_SINGLE_LETTERS, ''));
  if (name.length <= MAX_ACRONYM_LENGTH) {
    return name;
  }
  return name.toLowerCase().replace(INITIAL_LETTER, (letter) => letter.toUpperCase());
}

/** Returns the shop's name from its greeting, its logo or the first row of the header, or null. */
export function findMerchant(printedRows) {
  const rows = printedRows.filter(({ words }) => words.length > 0);
  // The name stands above the address, the date and the first price.
  const headerEndIndex = rows.findIndex(({ text }) => TWO_DIGITS.test(text));
  const nameRows = rows
    .slice(0, Math.min(headerEndIndex, MAX_HEADER_ROW_COUNT))
    .filter(({ text, confidence }) => confidence >= MIN_CONFIDENCE && TWO_LETTERS.test(text))
    .filter(({ text }) => !OTHER_HEADER_WORDS.test(text));
  const minLogoHeight = calculateMedian(rows.map(getHeight)) * MIN_LOGO_HEIGHT_RATIO;
  const logoRows = nameRows
    .filter((row) => getHeight(row) >= minLogoHeight)
    .slice(0, MAX_LOGO_ROW_COUNT);

  const greetedName = rows.map(({ text }) => GREETING.exec(text)?.[1]).find(Boolean);
  const name = greetedName ?? (logoRows.map(({ text }) => text).join(' ') || nameRows[0]?.text);
  return name ? formatMerchant(name) : null;
}
