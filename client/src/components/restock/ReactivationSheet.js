import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useReactivationSuggestions } from '../../hooks/restock/useReactivation.js';
import { Button } from '../common/controls/Button.js';
import { EmojiTile } from '../common/Emoji.js';
import { LoadingState } from '../common/LoadingState.js';
import { Sheet } from '../common/layout/Sheet.js';
import { Text } from '../common/Text.js';
import { ReactivationForm } from './ReactivationForm.js';

/** The lightbulb's sheet. The caller checks Pro before it opens it. */
export function ReactivationSheet({ list, items, isOpen, onClose }) {
  const { t } = useTranslation('restock');
  const title = t('reactivation.title', { context: list.type });
  return (
    <Sheet isOpen={isOpen} onClose={onClose} hasNestedScroll label={title}>
      <ReactivationContent list={list} items={items} title={title} onClose={onClose} />
    </Sheet>
  );
}

function ReactivationContent({ list, items, title, onClose }) {
  const reactivations = useReactivationSuggestions(list);
  if (!reactivations) {
    return <LoadingState />;
  }
  if (reactivations.suggestions.length === 0) {
    return <NoSuggestions hasHistory={reactivations.hasHistory} onClose={onClose} />;
  }
  return (
    <ReactivationForm
      list={list}
      items={items}
      suggestions={reactivations.suggestions}
      title={title}
      onDone={onClose}
    />
  );
}

function NoSuggestions({ hasHistory, onClose }) {
  const { t } = useTranslation('restock');
  return (
    <>
      <View style={styles.message}>
        <EmojiTile emoji={hasHistory ? '✨' : '💡'} color="warningContainer" size={72} />
        <Text role="heading" variant="headline" isCentered>
          {t(hasHistory ? 'reactivation.nothingDueTitle' : 'reactivation.noHistoryTitle')}
        </Text>
        <Text variant="paragraph" color="textSecondary" isCentered>
          {t(hasHistory ? 'reactivation.nothingDueMessage' : 'reactivation.noHistoryMessage')}
        </Text>
      </View>
      <Button label={t('common:done')} variant="tonal" onPress={onClose} />
    </>
  );
}

const styles = StyleSheet.create({
  message: { alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.sm },
});
