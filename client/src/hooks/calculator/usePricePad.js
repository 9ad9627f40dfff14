import {
  appendPadKey,
  evaluatePad,
  findWeightUnit,
  getPadDefaults,
  LIMITS,
  PAD_FIELDS,
  scaleLine,
} from '@tallybag/common';
import { useState } from 'react';
import { useLocale } from '../common/useLocale.js';

function getInitialMode({ unit, priceBasis }) {
  return priceBasis === 'unit' && ['kg', 'lb'].includes(unit) ? 'weight' : 'price';
}

/** The price pad's input for `item`. A field shows the item's own value until it is typed in. */
export function usePricePad(item, currency) {
  const localWeightUnit = useLocale().endsWith('-US') ? 'lb' : 'kg';
  const [mode, setMode] = useState(getInitialMode(item));
  const [typedTexts, setTypedTexts] = useState({});
  const [selectedField, setSelectedField] = useState(null);
  const [steppedQuantity, setSteppedQuantity] = useState(null);
  const [priceBasis, setPriceBasis] = useState(item.priceBasis);
  const [weightUnit, setWeightUnit] = useState(findWeightUnit(item.unit) ?? localWeightUnit);

  const line = mode === 'price' ? scaleLine(item, steppedQuantity ?? item.quantity) : item;
  const defaultTexts = getPadDefaults(line, { mode, weightUnit, currency });
  const texts = { ...defaultTexts, ...typedTexts };
  const field = selectedField ?? PAD_FIELDS[mode].find((name) => !defaultTexts[name]) ?? 'price';
  // A deal raises the quantity to its own count, unless the user has set one.
  const dealCount = Math.min(Number(texts.dealCount ?? 0), LIMITS.maxQuantity);
  const quantity = steppedQuantity ?? Math.max(item.quantity, dealCount);
  const { changes, error } = evaluatePad(
    { mode, texts, quantity, priceBasis, weightUnit },
    currency,
  );
  const hasTypedText = Object.values(typedTexts).some((text) => text !== '');
  const isBlank = error === 'empty' && !hasTypedText;

  function pressKey(key) {
    setTypedTexts((currentTexts) => {
      // A digit replaces the item's own value, and Backspace edits it.
      const text = currentTexts[field] ?? (key === 'backspace' ? defaultTexts[field] : '');
      return { ...currentTexts, [field]: appendPadKey(text, key, { field, currency }) };
    });
  }

  function selectMode(newMode) {
    setMode(newMode);
    setTypedTexts({});
    setSelectedField(null);
  }

  return {
    mode,
    field,
    texts,
    typedTexts,
    hasTypedText,
    quantity,
    priceBasis,
    weightUnit,
    /** The changes that set the price, or undefined. */
    changes,
    /** The changes with which the item can be checked, with or without a price, or undefined. */
    cartChanges: isBlank ? { quantity: steppedQuantity ?? item.quantity } : changes,
    error: error === 'empty' ? undefined : error,
    pressKey,
    selectMode,
    selectField: setSelectedField,
    setQuantity: setSteppedQuantity,
    switchBasis: () => setPriceBasis(priceBasis === 'unit' ? 'total' : 'unit'),
    switchWeightUnit: () => setWeightUnit(weightUnit === 'kg' ? 'lb' : 'kg'),
  };
}
