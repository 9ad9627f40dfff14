import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';
import { Avatar } from '../common/Avatar.js';
import { IconButton } from '../common/controls/IconButton.js';
import { Row } from '../common/controls/Row.js';

/** `onRemove` is given only when the user may remove this member. */
export function MemberRow({ member, isSelf, isRemoving, onRemove }) {
  const { t } = useTranslation('sharing');
  const tone = member.role === 'owner' ? 'primary' : 'ai';

  const avatar = (
    <Avatar
      name={member.email}
      size={40}
      variant="title"
      color={tone}
      background={`${tone}Container`}
    />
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
