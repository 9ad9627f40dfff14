import { parseText } from '../src/ai/text/parseText.js';

export const OPTIONS = { currency: 'USD', locale: 'en-US' };

/** Returns each entry as "quantity unit name", without a quantity of 1. */
export function parseRows(text, options = OPTIONS) {
  return parseText(text, options).map(({ name, quantity, unit }) =>
    [quantity === 1 && !unit ? null : quantity, unit, name].filter(Boolean).join(' '),
  );
}
