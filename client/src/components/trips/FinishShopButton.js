import { getListTraits } from '@tallybag/common';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useUnfinishedPurchases } from '../../hooks/trips/useUnfinishedPurchases.js';
import { Button } from '../common/controls/Button.js';

export function FinishShopButton({ list, items, onPress }) {
  const { t } = useTranslation('trips');
  const purchases = useUnfinishedPurchases(list, items);
  if (purchases.length === 0) {
    return null;
  }
  return (
    <Button
      icon="bag-check-outline"
      label={t('finishShop')}
      variant={getListTraits(list.type).tracksSpending ? 'primary' : 'tonal'}
      onPress={() => onPress()}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { marginTop: SPACING.md },
});
