import { formatItemName, formatLineName, getProductKey, itemNameSchema } from '@tallybag/common';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { createTextSchema } from '../../hooks/common/forms/fieldSchemas.js';
import { useFormatters } from '../../hooks/common/useFormatters.js';
import { useItemEmoji } from '../../hooks/items/useItemEmoji.js';
import { listTargetChoices } from '../../hooks/receipts/receiptDraft.js';
import { useReceiptForm } from '../../hooks/receipts/useReceiptForm.js';
import { OptionRow } from '../common/controls/OptionRow.js';
import { RowList } from '../common/controls/Row.js';
import { FormField } from '../common/forms/FormField.js';
import { Notice } from '../common/Notice.js';

/** Calls `onAssign` with the target that the user picks for `line`, or with a new `{ name }`. */
export function AssignLineForm({ draft, line, onAssign }) {
  const { t } = useTranslation('receipts');
  const { formatMoney, formatShortAmount } = useFormatters(draft.currency);
  const getEmoji = useItemEmoji('shopping');
  const form = useReceiptForm({
    describeFields: (context) => ({
      name: { schema: createTextSchema(itemNameSchema, context), text: '' },
    }),
    onSubmit: onAssign,
  });
  const query = useWatch({ control: form.control, name: 'name' }).trim();
  const isUnplanned = line.targetId === null;
  const newName = query || (isUnplanned ? line.name : formatLineName(line.text));
  const isNewName =
    Boolean(newName) &&
    draft.targets.every(({ normalizedName }) => normalizedName !== getProductKey(newName));

  function describeTarget(target) {
    const otherLine = draft.lines.find(
      ({ id, targetId, isSelected }) => isSelected && targetId === target.id && id !== line.id,
    );
    const status = otherLine
      ? t('assign.hasLine', { price: formatMoney(otherLine.amountMinor) })
      : t(target.checked ? 'assign.checked' : 'assign.open');
    return [formatShortAmount(target), status].filter(Boolean).join(' · ');
  }

  return (
    <>
      <Notice
        tone="ai"
        icon="receipt-outline"
        title={[line.text, formatMoney(line.amountMinor)].filter(Boolean).join(' · ')}
        message={line.text === '' ? null : t('assign.remembered')}
      />
      <FormField
        control={form.control}
        name="name"
        isSearch
        label={t('assign.search')}
        returnKeyType="done"
        onSubmitEditing={form.submit}
      />
      <RowList role="radiogroup" aria-label={t('assign.title')}>
        {isNewName && (
          <OptionRow
            emoji="🛍️"
            title={formatItemName(newName)}
            subtitle={t('assign.unplanned')}
            isSelected={isUnplanned && newName === line.name}
            onPress={query ? form.submit : () => onAssign({ name: newName })}
          />
        )}
        {listTargetChoices(draft, line, query).map((target) => (
          <OptionRow
            key={target.id}
            emoji={getEmoji(target)}
            title={formatItemName(target.name)}
            subtitle={describeTarget(target)}
            isSelected={target.id === line.targetId}
            onPress={() => onAssign(target)}
          />
        ))}
      </RowList>
    </>
  );
}
