import { calculateListTotals } from '@tallybag/common';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/common/useFormatters.js';
import { PACKING_PURPOSES, usePackAgainForm } from '../../hooks/templates/usePackAgainForm.js';
import { Button } from '../common/controls/Button.js';
import { SegmentedControl } from '../common/controls/SegmentedControl.js';
import { SwitchRow } from '../common/controls/SwitchRow.js';
import { Sheet, SheetTitle } from '../common/layout/Sheet.js';
import { Text } from '../common/Text.js';
import { NightsField } from './NightsField.js';

/** Starts a travel list again, for the way home or the next trip. */
export function PackAgainSheet({ list, items, isOpen, onClose }) {
  const { t } = useTranslation('templates');
  return (
    <Sheet isOpen={isOpen} onClose={onClose} label={t('packAgain.title')}>
      <SheetTitle title={t('packAgain.title')} onClose={onClose} />
      <PackAgainForm list={list} items={items} onSaved={onClose} />
    </Sheet>
  );
}

function PackAgainForm({ list, items, onSaved }) {
  const { t } = useTranslation('templates', { keyPrefix: 'packAgain' });
  const { formatMoney } = useFormatters(list.currency);
  const form = usePackAgainForm(list, items, { onSaved });
  const { spentMinor } = calculateListTotals(list, items);
  const sentences = [
    t(`${form.purpose}.message`),
    form.asksNights && t('nightsHint'),
    spentMinor > 0 && t('spending', { amount: formatMoney(spentMinor) }),
  ];

  return (
    <>
      <SegmentedControl
        label={t('purpose')}
        options={PACKING_PURPOSES.map((value) => ({ value, label: t(`${value}.label`) }))}
        value={form.purpose}
        onChange={form.setPurpose}
      />
      <Text variant="paragraph" color="textSecondary">
        {sentences.filter(Boolean).join(' ')}
      </Text>
      {form.asksRemoval && (
        <SwitchRow
          title={t('removeUnpacked', { count: form.unpackedCount })}
          value={form.removesUnpacked}
          onValueChange={form.setRemovesUnpacked}
        />
      )}
      {form.asksNights && <NightsField control={form.control} />}
      <Button label={t('submit')} isLoading={form.isSaving} onPress={form.submit} />
    </>
  );
}
