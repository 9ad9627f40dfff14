import { useTranslation } from 'react-i18next';
import { Text } from '../common/Text.js';
import { MemberAvatar } from './MemberAvatar.js';

/** The end of an item's row: whether it is new, and the avatar of its optional `author`. */
export function RowAuthor({ author, isNew }) {
  const { t } = useTranslation('sharing');
  return (
    <>
      {isNew && (
        <Text variant="tab" color="ai">
          {t('row.new')}
        </Text>
      )}
      {author && <MemberAvatar member={author} />}
    </>
  );
}
