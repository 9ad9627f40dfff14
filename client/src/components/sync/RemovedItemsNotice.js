import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useRemovedItems } from '../../hooks/sync/useRemovedItems.js';
import { Button } from '../common/controls/Button.js';
import { EmojiTile } from '../common/Emoji.js';
import { Card } from '../common/layout/Card.js';
import { Text } from '../common/Text.js';

/** Offers back the items of `list` that were edited here while another device removed them. */
export function RemovedItemsNotice({ list }) {
  const { t } = useTranslation('sync');
  const { names, restoreItems, discardItems } = useRemovedItems(list.id);
  if (names.length === 0) {
    return null;
  }
  const values = { count: names.length, names: names.join(', ') };

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <EmojiTile emoji="🗑️" color="warningContainer" />
        <View role="status" style={styles.text}>
          <Text>{t('removed.title', values)}</Text>
          <Text variant="caption" color="textSecondary">
            {t('removed.message', values)}
          </Text>
        </View>
      </View>
      <View style={styles.actions}>
        <Button
          label={t('removed.restore', values)}
          variant="tonal"
          onPress={restoreItems}
          style={styles.button}
        />
        <Button
          label={t('removed.discard')}
          variant="text"
          onPress={discardItems}
          style={styles.button}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: SPACING.sm },
  heading: { flexDirection: 'row', gap: SPACING.md },
  text: { flex: 1, gap: 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  button: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: SPACING.lg },
});
