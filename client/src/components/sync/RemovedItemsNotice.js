import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useRemovedItems } from '../../hooks/sync/useRemovedItems.js';
import { NoticeCard } from '../common/layout/NoticeCard.js';

/** Offers back the items of `list` that were edited here while another device removed them. */
export function RemovedItemsNotice({ list }) {
  const { t } = useTranslation('sync');
  const { names, restoreItems, discardItems } = useRemovedItems(list.id);
  if (names.length === 0) {
    return null;
  }
  const values = { count: names.length, names: names.join(', ') };

  return (
    <NoticeCard
      emoji="🗑️"
      title={t('removed.title', values)}
      message={t('removed.message', values)}
      actions={[
        { label: t('removed.restore', values), onPress: restoreItems },
        { label: t('removed.discard'), variant: 'text', onPress: discardItems },
      ]}
      style={styles.card}
    />
  );
}

const styles = StyleSheet.create({
  card: { marginTop: SPACING.sm },
});
