import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/theme.js';
import { useSessionState } from '../../hooks/account/useSession.js';
import { useColors } from '../../hooks/common/useColors.js';
import { Avatar } from '../common/Avatar.js';

const OWN_TONE = 'primary';
const OTHER_TONES = ['ai', 'warning', 'violet'];
const LARGE_SIZE = 36;

/** It follows from the id alone, so a person has one colour on every list and in Spending. */
function getOtherTone(accountId) {
  const codeSum = [...accountId].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return OTHER_TONES[codeSum % OTHER_TONES.length];
}

/** A decorative initial. `member` is `{ accountId, displayName }`; without an id it is the user. */
export function MemberAvatar({ member: { accountId, displayName }, size = 26 }) {
  const isSelf = useSessionState((state) => !accountId || state.account?.id === accountId);
  const tone = isSelf ? OWN_TONE : getOtherTone(accountId);
  return (
    <Avatar
      name={displayName}
      size={size}
      variant={size < LARGE_SIZE ? 'label' : 'title'}
      color={tone}
      background={`${tone}Container`}
    />
  );
}

/** The overlapping avatars of `members`, for use on a card. */
export function MemberAvatars({ members }) {
  const colors = useColors();
  return (
    <View style={styles.avatars}>
      {members.map((member) => (
        <View key={member.accountId} style={[styles.ring, { backgroundColor: colors.surface }]}>
          <MemberAvatar member={member} size={28} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  avatars: { flexDirection: 'row', paddingLeft: 8 },
  ring: { marginLeft: -8, padding: 2, borderRadius: RADIUS.full },
});
