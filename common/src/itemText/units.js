import { formatQuantity } from '../money/quantities.js';
import { normalizeWhitespace } from '../normalizeName.js';
import { listPluralForms } from '../plurals.js';
import { FREQUENT_UNIT_WORDS, UNIT_TABLE } from './unitData.js';

function parseUnit(spellingText, tags) {
  const spellings = spellingText.split('; ')[0].split(', ');
  const unit = {
    name: spellings[0],
    plural: spellings[1],
    spellings,
    priceBasis: tags.includes('small') ? 'total' : 'unit',
    isMeasure: tags.includes('small') || tags.includes('large'),
    isContainer: tags.includes('container'),
    isPortion: tags.includes('portion'),
    isStandalone: tags.includes('standalone'),
    canFollowName: tags.includes('trailing'),
  };
  return spellingText.split(/[,;] /).map((spelling) => [spelling, unit]);
}

function parseUnitLine(line) {
  const addPlural = (name) => `${name}, ${name}${/(?:s|x|[cs]h)$/.test(name) ? 'es' : 's'}`;
  const [text, tags = ''] = line.split(' | ');
  const spellingTexts = text.includes(',') ? [text] : text.split(' ').map(addPlural);
  return spellingTexts.flatMap((spellingText) => parseUnit(spellingText, tags));
}

const UNITS_BY_SPELLING = new Map(UNIT_TABLE.trim().split(/\n */).flatMap(parseUnitLine));

/** Each table gives the size of its units as a multiple of the smallest one. */
const UNIT_SIZE_TABLES = [
  { mg: 1, g: 1000, kg: 1_000_000 },
  { ml: 1, cl: 10, dl: 100, l: 1000 },
  { oz: 1, lb: 16 },
].map((sizes) => new Map(Object.entries(sizes)));

/** Returns the size of one `unit` in `otherUnit`, or null when they are not convertible. */
export function getUnitRatio(unit, otherUnit) {
  const sizes = UNIT_SIZE_TABLES.find((table) => table.has(unit) && table.has(otherUnit));
  return sizes ? sizes.get(unit) / sizes.get(otherUnit) : null;
}

/** Returns the `unit` from `parseUnit` for `spelling`, which may be null, or null. */
export function findUnit(spelling) {
  return UNITS_BY_SPELLING.get(spelling?.toLowerCase().replaceAll('.', '')) ?? null;
}

/** Returns `{ spokenSingular, spokenPlural, spellings }` for each of FREQUENT_UNIT_WORDS. */
export function listFrequentUnits() {
  return FREQUENT_UNIT_WORDS.match(/\S+/g).map((spokenSingular) => {
    const { spellings } = findUnit(spokenSingular);
    const spokenPlural = listPluralForms(spokenSingular).find((form) => spellings.includes(form));
    return { spokenSingular, spokenPlural, spellings };
  });
}

/** Returns the canonical spelling of a known unit, else the trimmed text, or null when empty. */
export function normalizeUnit(text) {
  const spelling = normalizeWhitespace(text ?? '');
  return findUnit(spelling)?.name ?? (spelling || null);
}

/** Returns whether `unit`, which may be null, measures what a recipe takes from one pack. */
export function isPortionUnit(unit) {
  return findUnit(normalizeWhitespace(unit ?? ''))?.isPortion ?? false;
}

/** Returns 'total' for small measures such as g and for portions such as cloves, else 'unit'. */
export function getDefaultPriceBasis(unit) {
  return isPortionUnit(unit) ? 'total' : (findUnit(normalizeUnit(unit))?.priceBasis ?? 'unit');
}

/** Returns an amount for display: "2", "0.5 kg", "1.5 cups" or "4 × 330 ml". */
export function formatAmount({ quantity, unit }, { locale } = {}) {
  const quantityText = formatQuantity(quantity, { locale });
  if (!unit) {
    return quantityText;
  }
  if (/^\p{N}/u.test(unit)) {
    return `${quantityText} × ${unit}`;
  }
  const knownUnit = findUnit(unit);
  const isPlural = quantity > 1 && knownUnit?.name === unit;
  return `${quantityText} ${isPlural ? knownUnit.plural : unit}`;
}
