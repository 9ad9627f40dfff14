import { calculateListTotals } from '@tallybag/common';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme.js';
import { useItemsInAisleOrder } from '../../hooks/calculator/useItemsInAisleOrder.js';
import { useCalculator } from '../../hooks/calculator/useCalculator.js';
import { useColors } from '../../hooks/common/useColors.js';
import { useFormatters } from '../../hooks/common/useFormatters.js';
import { Button } from '../common/controls/Button.js';
import { Sheet, SheetTitle } from '../common/layout/Sheet.js';
import { Text } from '../common/Text.js';
import { CalculatorDisplay } from './CalculatorDisplay.js';
import { CalculatorItems } from './CalculatorItems.js';
import { CALCULATOR_KEY_ROWS, Keypad } from './Keypad.js';

export function CalculatorSheet({ isOpen, onClose, ...props }) {
  const { t } = useTranslation('calculator');
  return (
    <Sheet isOpen={isOpen} onClose={onClose} hasNestedScroll label={t('title')}>
      <SheetTitle title={t('title')} closeLabel={t('common:done')} onClose={onClose} />
      <Calculator {...props} />
    </Sheet>
  );
}

function Calculator({ list, items }) {
  const { t } = useTranslation('calculator');
  const { formatMoney } = useFormatters(list.currency);
  const orderedItems = useItemsInAisleOrder(list, items);
  const calculator = useCalculator({ list, items: orderedItems });
  const { spentMinor, totalMinor } = calculateListTotals(list, items);

  return (
    <View style={styles.calculator}>
      {items.length === 0 ? (
        <Text variant="paragraph" color="textSecondary">
          {t('noItems')}
        </Text>
      ) : (
        <>
          <CalculatorItems
            items={orderedItems}
            currency={list.currency}
            selectedItemId={calculator.draft?.id}
            onSelect={calculator.selectItem}
          />
          <View style={styles.totals}>
            <Total label={t('checked')} amount={formatMoney(spentMinor)} />
            <Total label={t('allItems')} amount={formatMoney(totalMinor)} />
            {list.budgetMinor !== null && (
              <Total
                label={t(spentMinor > list.budgetMinor ? 'overBudget' : 'budgetLeft')}
                amount={formatMoney(Math.abs(list.budgetMinor - spentMinor))}
                color={spentMinor > list.budgetMinor ? 'error' : 'text'}
              />
            )}
          </View>
        </>
      )}
      <CalculatorDisplay
        calculator={calculator}
        currency={list.currency}
        hasItems={items.length > 0}
      />
      <Keypad
        keyRows={CALCULATOR_KEY_ROWS}
        onPressKey={calculator.pressKey}
        onSubmit={calculator.applyPrice}
      />
      {items.length > 0 && (
        <Button
          label={t('apply')}
          isDisabled={!calculator.canApply}
          onPress={calculator.applyPrice}
        />
      )}
    </View>
  );
}

function Total({ label, amount, color }) {
  const colors = useColors();
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}, ${amount}`}
      style={[styles.total, { backgroundColor: colors.surfaceVariant }]}
    >
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <Text color={color} isNumeric>
        {amount}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  calculator: { gap: SPACING.sm },
  totals: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  total: {
    flexGrow: 1,
    minWidth: '28%',
    paddingHorizontal: 10,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
});
