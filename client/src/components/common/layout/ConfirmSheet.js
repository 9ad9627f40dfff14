import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../constants/theme.js';
import { useScreenReaderFocus } from '../../../hooks/common/sheets/useSheetFocus.js';
import { Button } from '../controls/Button.js';
import { EmojiTile } from '../Emoji.js';
import { Sheet } from './Sheet.js';
import { Text } from '../Text.js';

/** A confirmation dialog that closes, then calls `onConfirm`. Children go above the buttons. */
export function ConfirmSheet({
  isOpen,
  onClose,
  onConfirm,
  emoji,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  children,
}) {
  const { t } = useTranslation();

  function handleConfirm() {
    onClose();
    onConfirm();
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} label={title}>
      <ConfirmationMessage
        emoji={emoji}
        title={title}
        message={message}
        isDestructive={isDestructive}
      />
      {children}
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        onPress={handleConfirm}
      />
      <Button label={cancelLabel ?? t('cancel')} variant="text" onPress={onClose} />
    </Sheet>
  );
}

function ConfirmationMessage({ emoji, title, message, isDestructive }) {
  const messageRef = useScreenReaderFocus();
  return (
    <View ref={messageRef} accessible style={styles.message}>
      <EmojiTile
        emoji={emoji}
        color={isDestructive ? 'errorContainer' : 'primaryContainer'}
        size={72}
      />
      <Text role="heading" variant="headline" isCentered>
        {title}
      </Text>
      <Text variant="paragraph" color="textSecondary" isCentered>
        {message}
      </Text>
    </View>
  );
}

export function DiscardSheet(props) {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      emoji="📝"
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      isDestructive
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  message: { alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.sm },
});
