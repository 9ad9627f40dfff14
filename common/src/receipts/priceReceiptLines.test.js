import { priceReceiptLines } from './priceReceiptLines.js';

const createLine = (amountMinor, fields) => ({ amountMinor, quantity: 1, unit: null, ...fields });
const createItem = (fields) => ({
  quantity: 1,
  unit: null,
  unitPriceMinor: null,
  priceBasis: 'unit',
  ...fields,
});

// prettier-ignore
test.each([
  ['a plain line', [createLine(349)], {}, [1, null, 349, 'unit']],
  ['a multiple', [createLine(375, { quantity: 3 })], {}, [3, null, 125, 'unit']],
  ['a deal that does not divide', [createLine(500, { quantity: 3 })], {}, [3, null, 500, 'total']],
  ['a weight', [createLine(153, { quantity: 2.6, unit: 'lb' })], { quantity: 6 }, [2.6, 'lb', 59, 'unit']],
  ['two lines of one product', [createLine(150), createLine(150)], {}, [2, null, 150, 'unit']],
  ['a count in the unit of the list', [createLine(180, { quantity: 2 })], { quantity: 2, unit: 'can' }, [2, 'can', 90, 'unit']],
  ['one pack of a measure', [createLine(199)], { quantity: 500, unit: 'g' }, [500, 'g', 199, 'total']],
  ['one pack of a count', [createLine(360)], { quantity: 12 }, [12, null, 360, 'total']],
  ['one of several planned pieces', [createLine(155)], { quantity: 3, unitPriceMinor: 150 }, [1, null, 155, 'unit']],
  ['a typed amount of 1', [createLine(360, { isAmountTyped: true })], { quantity: 12 }, [1, null, 360, 'unit']],
  ['lines in different units', [createLine(100, { quantity: 0.5, unit: 'kg' }), createLine(250)], {}, [1, null, 350, 'unit']],
  ['a quantity out of range', [createLine(100, { quantity: 0.001, unit: 'kg' })], {}, [1, null, 100, 'unit']],
  ['a free item', [createLine(0)], {}, [1, null, 0, 'unit']],
])('prices %s', (_, lines, itemFields, [quantity, unit, unitPriceMinor, priceBasis]) => {
  const price = priceReceiptLines(lines, createItem(itemFields));

  expect(price).toEqual({ quantity, unit, unitPriceMinor, priceBasis });
});
