import { parseItemText } from '../itemText/parseItemText.js';
import { adaptPriceToUnit } from './adaptPriceToUnit.js';

test.each([
  ['6 beer for $9', 6, 'can', 900, 'total'],
  ['6 beer $1.50', 6, 'can', 150, 'unit'],
  ['500 g flour $1.20', 0.5, 'kg', 120, 'total'],
  ['0.5 kg salmon $12/kg', 500, 'g', 600, 'total'],
  ['0.5 kg pears $2.99/kg', 500, 'g', 150, 'total'],
  ['2 l milk $1.10/l', 2000, 'ml', 220, 'total'],
  ['2 lb ham $4/lb', 32, 'oz', 25, 'unit'],
  ['8 oz ham $0.25/oz', 0.5, 'lb', 400, 'unit'],
  ['50 g saffron $3/g', 0.05, 'kg', 300_000, 'unit'],
  ['2 flour $1.20', 1000, 'g', 240, 'total'],
  ['8 oz ham $0.25/oz', 12, 'oz', 25, 'unit'],
  ['500 flour $1.20', 500, 'g', 120, 'total'],
  ['6 beer $1.50', 6, 'ml', 900, 'total'],
  ['0.5 kg salmon $12/kg', 0.5, 'g', 600, 'total'],
  ['flour', 500, 'g', null, 'total'],
  ['500 g flour', 2, 'bag', null, 'unit'],
])(
  '%s, edited to %d %s, has price %s and basis %s',
  (text, quantity, unit, unitPriceMinor, priceBasis) => {
    const line = parseItemText(text, { currency: 'USD', locale: 'en-US' });

    expect(adaptPriceToUnit(line, { quantity, unit })).toEqual({ unitPriceMinor, priceBasis });
  },
);
