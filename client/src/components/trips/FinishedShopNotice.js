import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useFinishedItems } from '../../hooks/trips/useFinishedItems.js';
import { Notice } from '../common/Notice.js';

/** Offers to clear checked rows that were kept for another store after the shop has ended. */
export function FinishedShopNotice({ list, items }) {
  const { t } = useTranslation('trips');
  const { finishedItems, clearItems } = useFinishedItems(list, items);
  if (finishedItems.length === 0) {
    return null;
  }
  return (
    <Notice
      emoji="🧾"
      title={t('finished.title')}
      message={t('finished.message')}
      action={{ label: t('finished.action'), onPress: clearItems }}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginTop: SPACING.sm },
});
