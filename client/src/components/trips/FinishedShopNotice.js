import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useResetList } from '../../hooks/lists/useListActions.js';
import { useIsShopFinished } from '../../hooks/trips/useIsShopFinished.js';
import { Notice } from '../common/Notice.js';

/** Offers to clear checked rows that were kept for another store after the shop has ended. */
export function FinishedShopNotice({ list, items }) {
  const { t } = useTranslation('trips');
  const isShopFinished = useIsShopFinished(list, items);
  const resetList = useResetList(list.id);
  if (!isShopFinished) {
    return null;
  }
  return (
    <Notice
      emoji="🧾"
      title={t('finished.title')}
      message={t('finished.message')}
      action={{ label: t('finished.action'), onPress: () => resetList('clearDone') }}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginTop: SPACING.sm },
});
