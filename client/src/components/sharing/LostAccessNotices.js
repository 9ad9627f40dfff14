import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useLostListActions } from '../../hooks/sharing/useLostListActions.js';
import { useLostLists } from '../../hooks/sharing/useLostLists.js';
import { useSheet } from '../../hooks/common/sheets/useSheet.js';
import { Button } from '../common/controls/Button.js';
import { Card } from '../common/layout/Card.js';
import { ConfirmSheet } from '../common/layout/ConfirmSheet.js';
import { EmojiTile } from '../common/Emoji.js';
import { Text } from '../common/Text.js';

/** One card for each joined list that was lost, and each own one deleted with unsent changes. */
export function LostAccessNotices() {
  const lostLists = useLostLists();
  return lostLists.map((lostList) => <LostAccessCard key={lostList.id} lostList={lostList} />);
}

function LostAccessCard({ lostList }) {
  const { t } = useTranslation('sharing');
  const { id, name, reason, unsyncedCount } = lostList;
  const { isCopying, keepCopy, discardList } = useLostListActions(id);
  const discardSheet = useSheet();
  const hasUnsyncedChanges = unsyncedCount > 0;

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <EmojiTile emoji={reason === 'deleted_elsewhere' ? '🗑️' : '🔒'} color="warningContainer" />
        <View role="status" style={styles.text}>
          <Text variant="title">{t('lost.title', { name, context: reason })}</Text>
          <Text variant="caption" color="textSecondary">
            {t(`lost.reasons.${reason}`)}
          </Text>
          {hasUnsyncedChanges && (
            <Text variant="label" color="warning">
              {t('lost.unsynced', { count: unsyncedCount })}
            </Text>
          )}
        </View>
      </View>
      <View style={styles.actions}>
        <Button
          label={t('lost.keep')}
          variant="tonal"
          isLoading={isCopying}
          onPress={keepCopy}
          style={styles.button}
        />
        <Button
          label={t('lost.dismiss')}
          variant="dangerText"
          onPress={hasUnsyncedChanges ? () => discardSheet.open() : discardList}
          style={styles.button}
        />
      </View>
      <ConfirmSheet
        isOpen={discardSheet.isOpen}
        onClose={discardSheet.close}
        onConfirm={discardList}
        emoji="🗑️"
        title={t('lost.discardTitle', { name })}
        message={t('lost.discardMessage', { count: unsyncedCount })}
        confirmLabel={t('lost.dismiss')}
        isDestructive
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.md },
  heading: { flexDirection: 'row', gap: SPACING.md },
  text: { flex: 1, gap: 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  button: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: SPACING.lg },
});
