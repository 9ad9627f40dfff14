import { zodResolver } from '@hookform/resolvers/zod';
import {
  adaptPriceToUnit,
  addQuantities,
  formatQuantity,
  normalizeUnit,
  parseMoney,
  parseQuantity,
  pickFields,
  quantitySchema,
  scaleLine,
} from '@tallybag/common';
import { useMemo, useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSheetForm } from '../common/sheets/useSheetForm.js';
import { useLocale } from '../common/useLocale.js';
import { formatAmountField, pickChangedValues } from '../common/forms/fieldSchemas.js';
import { createItemFormSchema } from './itemSchemas.js';

// A price is entered for the unit and basis on screen, so the three are saved together.
const DEPENDENT_FIELDS = ['unit', 'unitPriceMinor', 'priceBasis'];
const EMPTY_TASK_FIELDS = { dueDate: null, dueTime: null, repeat: null, assigneeId: null };

/** Returns the store of the item editor's values, for `useItemForm`. It keeps its identity. */
export function useItemFormStore({ item, currency }) {
  const { t } = useTranslation();
  const context = { t, currency, locale: useLocale() };
  // A purchase or a Review row lacks some of an item's fields, which must not count as changed.
  const [originalItem] = useState({ section: null, store: null, ...EMPTY_TASK_FIELDS, ...item });
  const { control, handleSubmit, setValue } = useSheetForm({
    // Building the schema is slow, and most renders are not followed by a validation.
    resolver: (...parameters) => zodResolver(createItemFormSchema(context))(...parameters),
    defaultValues: {
      name: item.name,
      quantity: formatQuantity(item.quantity, context),
      unit: item.unit ?? '',
      unitPriceMinor: formatAmountField(item.unitPriceMinor, context),
      priceBasis: item.priceBasis,
      categoryId: item.categoryId,
      section: item.section ?? '',
      store: item.store ?? '',
      note: item.note ?? '',
      ...pickFields(originalItem, Object.keys(EMPTY_TASK_FIELDS)),
    },
  });
  return useMemo(
    () => ({ control, handleSubmit, setValue, originalItem }),
    [control, handleSubmit, originalItem, setValue],
  );
}

/** The item editor's form. `onSave` receives only the values that differ from the original item. */
export function useItemForm({ formStore, currency, onSave }) {
  const { control, handleSubmit, setValue, originalItem } = formStore;
  const context = { currency, locale: useLocale() };
  // The line as it was when its price was last entered. Each new amount adapts this price, so the
  // result depends neither on the order of the edits nor on partly typed units.
  const [pricedLine, setPricedLine] = useState(originalItem);
  const { isSubmitted } = useFormState({ control });
  const fields = useWatch({ control });
  const changeField = (name, value) =>
    setValue(name, value, { shouldDirty: true, shouldValidate: isSubmitted });

  // The fields' current parsed values, for the labels and the line total.
  const draft = {
    ...originalItem,
    quantity: parseQuantity(fields.quantity, context) ?? 1,
    unit: normalizeUnit(fields.unit),
    unitPriceMinor: parseMoney(fields.unitPriceMinor, context),
    priceBasis: fields.priceBasis,
    categoryId: fields.categoryId,
  };

  function adaptPrice({ quantity = draft.quantity, unit = draft.unit, line = pricedLine }) {
    const { unitPriceMinor, priceBasis } = adaptPriceToUnit(line, { quantity, unit });
    if (unitPriceMinor !== draft.unitPriceMinor) {
      changeField('unitPriceMinor', formatAmountField(unitPriceMinor, context));
    }
    changeField('priceBasis', priceBasis);
  }

  function adaptPriceToQuantity(quantity) {
    // A price that was typed in this form may be meant for the quantity that is entered next.
    const isPriceTyped = pricedLine !== originalItem;
    const isScaled = !isPriceTyped && draft.unit === pricedLine.unit;
    adaptPrice({ quantity, line: isScaled ? scaleLine(pricedLine, quantity) : pricedLine });
  }

  function stepQuantity(step) {
    const quantity = addQuantities(draft.quantity, step);
    if (quantitySchema.safeParse(quantity).success) {
      changeField('quantity', formatQuantity(quantity, context));
      adaptPriceToQuantity(quantity);
    }
  }

  function changeBasis(priceBasis) {
    changeField('priceBasis', priceBasis);
    setPricedLine({ ...draft, priceBasis });
  }

  return {
    control,
    draft,
    changeField,
    changeBasis,
    stepQuantity,
    handleQuantityText: (text) =>
      adaptPriceToQuantity(parseQuantity(text, context) ?? pricedLine.quantity),
    handleUnitText: (text) => adaptPrice({ unit: normalizeUnit(text) }),
    handlePriceText: (text) =>
      setPricedLine({ ...draft, unitPriceMinor: parseMoney(text, context) }),
    submit: handleSubmit((values) =>
      onSave(pickChangedValues(values, originalItem, DEPENDENT_FIELDS)),
    ),
  };
}
