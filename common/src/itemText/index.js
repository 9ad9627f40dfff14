export { parseItemText } from './parseItemText.js';
export { readCount, readQuantity, readUnit } from './readAmount.js';
export { parseAmount } from './splitAmount.js';
export { applyPrice, splitPrice } from './splitPrice.js';
export { findUnit, formatAmount, getDefaultPriceBasis, normalizeUnit } from './units.js';
