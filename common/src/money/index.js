export { adaptPriceToUnit } from './adaptPriceToUnit.js';
export {
  CURRENCY_CODES,
  getCurrencyDecimals,
  getCurrencyName,
  getDefaultCurrency,
} from './currencies.js';
export {
  formatMoney,
  formatMoneyInput,
  formatRoundedMoney,
  formatShortMoney,
  getCurrencySymbol,
} from './formatMoney.js';
export { getNumberLocale } from './getNumberLocale.js';
export { convertFaceValue, convertToMinorUnits } from './minorUnits.js';
export { getDecimalSeparator } from './numberFormats.js';
export { parseMoney } from './parseMoney.js';
export { addQuantities, formatQuantity, parseQuantity } from './quantities.js';
export { calculateLineTotal, calculateTotals, getBudgetStatus } from './totals.js';
