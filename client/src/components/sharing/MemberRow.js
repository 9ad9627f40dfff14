import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { addEmailBreaks } from '../../hooks/account/addEmailBreaks.js';
import { useIsTextLarge } from '../../hooks/common/useIsTextLarge.js';
import { IconButton } from '../common/controls/IconButton.js';
import { Row } from '../common/controls/Row.js';
import { MemberAvatar } from './MemberAvatar.js';

/** `onRemove` is given only when the user may remove this member. */
export function MemberRow({ member, isSelf, isRemoving, onRemove }) {
  const { t } = useTranslation('sharing');
  const isTextLarge = useIsTextLarge();
  const roleLabel = [isSelf && t('members.self'), member.role === 'owner' && t('members.owner')]
    .filter(Boolean)
    .join(' · ');
  const emailText = addEmailBreaks(member.email);
  const removeButton = onRemove && (
    <View style={isTextLarge && styles.buttonLine}>
      <IconButton
        icon="person-remove-outline"
        label={t('members.remove', { email: member.email })}
        color="error"
        background={null}
        onPress={onRemove}
      />
    </View>
  );

  return (
    <Row
      leading={<MemberAvatar member={member} size={40} />}
      title={addEmailBreaks(member.displayName)}
      subtitle={roleLabel ? `${roleLabel}\n${emailText}` : emailText}
      trailing={isRemoving ? <ActivityIndicator aria-label={t('common:loading')} /> : removeButton}
    />
  );
}

const styles = StyleSheet.create({
  // Beside the button, a short address would split in the middle of a word.
  buttonLine: { width: '100%', alignItems: 'flex-end' },
});
