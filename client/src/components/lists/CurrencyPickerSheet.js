import { CURRENCY_CODES, getCurrencyName, normalizeName } from '@tallybag/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SIZES } from '../../constants/theme.js';
import { OptionRow } from '../common/controls/OptionRow.js';
import { RowList } from '../common/controls/Row.js';
import { Sheet, SheetTitle } from '../common/layout/Sheet.js';
import { Text } from '../common/Text.js';
import { TextField } from '../common/forms/TextField.js';

const COMMON_CURRENCIES = ['USD', 'EUR', 'GBP', 'CAD', 'AUD', 'INR', 'JPY', 'CHF'];

function searchCurrencies(query, selectedCurrency) {
  if (!query) {
    return [...new Set([selectedCurrency, ...COMMON_CURRENCIES])];
  }
  return CURRENCY_CODES.filter((code) =>
    normalizeName(`${code} ${getCurrencyName(code)}`).includes(query),
  );
}

export function CurrencyPickerSheet({ isOpen, onClose, value, onChange }) {
  const { t } = useTranslation('lists');

  function selectCurrency(currency) {
    onClose();
    onChange(currency);
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} label={t('currencyPicker.title')}>
      <SheetTitle title={t('currencyPicker.title')} onClose={onClose} />
      <CurrencySearch value={value} onSelect={selectCurrency} />
    </Sheet>
  );
}

function CurrencySearch({ value, onSelect }) {
  const { t } = useTranslation('lists');
  const [query, setQuery] = useState('');
  const currencies = searchCurrencies(normalizeName(query), value);
  return (
    <>
      <TextField
        isSearch
        label={t('currencyPicker.search')}
        value={query}
        onChangeText={setQuery}
        autoCorrect={false}
      />
      <View style={styles.results}>
        {currencies.length === 0 ? (
          <Text variant="paragraph" color="textSecondary">
            {t('currencyPicker.noMatch', { query })}
          </Text>
        ) : (
          <RowList role="radiogroup" aria-label={t('currencyPicker.title')}>
            {currencies.map((code) => (
              <OptionRow
                key={code}
                title={`${code} · ${getCurrencyName(code)}`}
                isSelected={code === value}
                onPress={() => onSelect(code)}
              />
            ))}
          </RowList>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // A minimum height keeps the search field from moving as the result count falls.
  results: { minHeight: SIZES.row * COMMON_CURRENCIES.length },
});
