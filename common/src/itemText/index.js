export { convertSpokenPrices } from './convertSpokenPrices.js';
export * from './descriptionWords.js';
export * from './matchWords.js';
export { parseItemText } from './parseItemText.js';
export { parseQuickAdd } from './parseQuickAdd.js';
export { readCount, readUnit } from './readAmount.js';
export { readSpokenFraction, readSpokenNumber } from './readSpokenNumber.js';
export { parseAmount } from './splitAmount.js';
export { getSection, splitLabel, splitLines, splitMarker } from './splitLines.js';
export { splitPhrases } from './splitPhrases.js';
export { splitPrice } from './splitPrice.js';
export {
  findUnit,
  formatAmount,
  getDefaultPriceBasis,
  isPortionUnit,
  listFrequentUnits,
  normalizeUnit,
} from './units.js';
