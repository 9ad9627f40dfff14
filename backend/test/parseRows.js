import { parseText } from '../src/ai/text/parseText.js';

export const OPTIONS = { currency: 'USD', locale: 'en-US' };

/** Returns each entry as "quantity unit name", without a quantity of 1. */
export function parseRows(text, options = OPTIONS) {
  return parseText(text, options).map(({ name, quantity, unit }) =>
    [quantity === 1 && !unit ? null : quantity, unit, name].filter(Boolean).join(' '),
  );
}

/** Returns one line for each entry of `text`, but none for skipped text that is no item. */
export function describeEntries(text, listType) {
  return parseText(text, { ...OPTIONS, listType, includeSkipped: true })
    .filter(({ skipReason }) => !['heading', 'step', 'other'].includes(skipReason))
    .map(({ name, quantity, categoryId, isSkipped, ...fields }) => {
      const details = Object.entries(fields)
        .filter(([, value]) => value !== null)
        .map(([field, value]) => ` | ${field}: ${value}`);
      return `${quantity} ${name}${details.join('')}\n`;
    })
    .join('');
}
