import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useIsNarrow } from '../../hooks/common/useIsNarrow.js';
import { useIsTextLarge } from '../../hooks/common/useIsTextLarge.js';
import { Text } from '../common/Text.js';
import { MemberAvatar } from './MemberAvatar.js';

/** The end of an item's row: whether it is new, and the avatar of its optional `author`. */
export function RowAuthor({ author, isNew }) {
  const { t } = useTranslation('sharing');
  const isNarrow = useIsNarrow();
  const isTextLarge = useIsTextLarge();
  // Side by side they would leave the name too little room. At large text they are below the name.
  const isStacked = isNarrow && !isTextLarge;
  return (
    <View style={isStacked ? styles.column : styles.row}>
      {isNew && (
        <Text variant="tab" color="ai">
          {t('row.new')}
        </Text>
      )}
      {author && <MemberAvatar member={author} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  column: { alignItems: 'center' },
});
