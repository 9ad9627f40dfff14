export { parseItemText } from './parseItemText.js';
export { readCount, readQuantity, readUnit } from './readAmount.js';
export { parseAmount, splitAmount } from './splitAmount.js';
export { applyPrice, splitPrice } from './splitPrice.js';
export {
  findUnit,
  formatAmount,
  getDefaultPriceBasis,
  isPortionUnit,
  listFrequentUnits,
  normalizeUnit,
} from './units.js';
