import {
  convertFaceValue,
  convertToMinorUnits,
  formatMoney,
  getCurrencyName,
  getListTraits,
} from '@tallybag/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';
import { RADIUS } from '../../constants/theme.js';
import { useListForm } from '../../hooks/lists/useListForm.js';
import { useDiscardGuard } from '../../hooks/common/forms/useDiscardGuard.js';
import { useFormatters } from '../../hooks/common/useFormatters.js';
import { useLocale } from '../../hooks/common/useLocale.js';
import { useOldCheckedItemCount } from '../../hooks/lists/useOldCheckedItemCount.js';
import { useOpenList } from '../../hooks/lists/useOpenList.js';
import { useSheet } from '../../hooks/common/sheets/useSheet.js';
import { Button } from '../common/controls/Button.js';
import { Card } from '../common/layout/Card.js';
import { DiscardSheet } from '../common/layout/ConfirmSheet.js';
import { FormField } from '../common/forms/FormField.js';
import { Notice } from '../common/Notice.js';
import { PickerField } from '../common/forms/PickerField.js';
import { Screen } from '../common/layout/Screen.js';
import { ScreenHeader } from '../common/layout/ScreenHeader.js';
import { CurrencyPickerSheet } from './CurrencyPickerSheet.js';
import { ListEmojiField } from './ListEmojiField.js';
import { ListTypePicker } from './ListTypePicker.js';

const EXAMPLE_AMOUNT = '12.50';
// The notice is pinned above Save, so at large text it scrolls instead of covering the form.
const MAX_NOTICE_HEIGHT_RATIO = 0.3;

/** Edits `list`, or creates a list without one. */
export function ListForm({ list }) {
  const { t } = useTranslation('lists');
  const openList = useOpenList();
  const currencySheet = useSheet();
  const [isBudgetRequested, setIsBudgetRequested] = useState(false);
  const form = useListForm({ list, onSaved: handleSaved });
  const discardGuard = useDiscardGuard(form.isDirty);
  const { type, emoji, currency, budgetMinor: budgetText } = form.fields;
  const { getCurrencySymbol } = useFormatters(currency);
  const isBudgetVisible =
    isBudgetRequested || budgetText !== '' || getListTraits(type).tracksSpending;

  function handleSaved(savedList) {
    discardGuard.allowRemoval();
    openList(savedList.id);
  }

  return (
    <Screen
      header={
        <ScreenHeader title={t(list ? 'editor.editTitle' : 'editor.newTitle')} dismissal="close" />
      }
      footer={
        <>
          {list && currency !== list.currency && (
            <CurrencyChangeNotice list={list} toCurrency={currency} />
          )}
          <Button label={t('common:save')} isLoading={form.isSaving} onPress={form.submit} />
        </>
      }
    >
      <Card>
        <FormField
          control={form.control}
          name="name"
          label={t('editor.name')}
          autoFocus={!list}
          returnKeyType="done"
          onSubmitEditing={form.submit}
        />
        <ListTypePicker value={type} onChange={form.changeType} />
        <ListEmojiField type={type} value={emoji} onChange={form.changeEmoji} />

        {isBudgetVisible ? (
          <FormField
            control={form.control}
            name="budgetMinor"
            label={t('editor.budget')}
            prefix={getCurrencySymbol()}
            inputMode="decimal"
            autoFocus={isBudgetRequested}
            onChangeText={() => setIsBudgetRequested(true)}
            onSubmitEditing={form.submit}
          />
        ) : (
          <Button
            icon="add"
            label={t('editor.addBudget')}
            variant="tonal"
            onPress={() => setIsBudgetRequested(true)}
          />
        )}
        <PickerField
          label={t('editor.currency')}
          value={`${currency} · ${getCurrencyName(currency)}`}
          onPress={() => currencySheet.open()}
        />
      </Card>

      <CurrencyPickerSheet
        isOpen={currencySheet.isOpen}
        onClose={currencySheet.close}
        value={currency}
        onChange={form.changeCurrency}
      />
      <DiscardSheet {...discardGuard.sheetProps} />
    </Screen>
  );
}

function CurrencyChangeNotice({ list, toCurrency }) {
  const { t } = useTranslation('lists');
  const locale = useLocale();
  const { height: windowHeight } = useWindowDimensions();
  const clearedCount = useOldCheckedItemCount(list.id);
  const fromCurrency = list.currency;
  const exampleMinor = convertToMinorUnits(EXAMPLE_AMOUNT, fromCurrency);
  const originalAmount = formatMoney(exampleMinor, { currency: fromCurrency, locale });
  const convertedAmount = formatMoney(
    convertFaceValue(exampleMinor, { fromCurrency, toCurrency }),
    {
      currency: toCurrency,
      locale,
    },
  );
  const sentences = [
    t('editor.currencyChangeMessage', { originalAmount, convertedAmount }),
    clearedCount > 0 && t('editor.currencyChangeClears', { count: clearedCount, fromCurrency }),
  ];
  return (
    <ScrollView
      style={{ maxHeight: windowHeight * MAX_NOTICE_HEIGHT_RATIO, borderRadius: RADIUS.group }}
    >
      <Notice
        role="alert"
        tone="warning"
        icon="swap-horizontal"
        title={t('editor.currencyChangeTitle')}
        message={sentences.filter(Boolean).join('\n')}
      />
    </ScrollView>
  );
}
