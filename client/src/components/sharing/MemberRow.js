import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { RADIUS } from '../../constants/theme.js';
import { useColors } from '../../hooks/common/useColors.js';
import { IconButton } from '../common/controls/IconButton.js';
import { Row } from '../common/controls/Row.js';
import { Text } from '../common/Text.js';

/** `onRemove` is given only when the user may remove this member. */
export function MemberRow({ member, isSelf, isRemoving, onRemove }) {
  const { t } = useTranslation('sharing');
  const colors = useColors();
  const tone = member.role === 'owner' ? 'primary' : 'ai';

  const avatar = (
    <View aria-hidden style={[styles.avatar, { backgroundColor: colors[`${tone}Container`] }]}>
      <Text variant="title" color={tone} allowFontScaling={false}>
        {member.email[0].toUpperCase()}
      </Text>
    </View>
  );
  const removeButton = onRemove && (
    <IconButton
      icon="person-remove-outline"
      label={t('members.remove', { email: member.email })}
      color="error"
      background={null}
      onPress={onRemove}
    />
  );

  return (
    <Row
      leading={avatar}
      title={member.email}
      subtitle={t(isSelf ? `members.${member.role}Self` : `members.${member.role}`)}
      trailing={isRemoving ? <ActivityIndicator aria-label={t('common:loading')} /> : removeButton}
    />
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
});
