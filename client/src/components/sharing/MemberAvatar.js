import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/theme.js';
import { useSessionState } from '../../hooks/account/useSession.js';
import { useColors } from '../../hooks/common/useColors.js';
import { Avatar } from '../common/Avatar.js';

const OWN_TONE = 'primary';
const OTHER_TONES = ['ai', 'warning', 'violet'];
const LARGE_SIZE = 36;
const MAX_AVATAR_COUNT = 3;
const RING_SIZE = 32;
const OVERLAP = 8;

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

/** Returns the width that `MemberAvatars` takes for `members`. */
export function getAvatarsWidth(members) {
  const avatarCount = Math.min(members.length, MAX_AVATAR_COUNT);
  return avatarCount === 0 ? 0 : avatarCount * (RING_SIZE - OVERLAP) + OVERLAP;
}

/** The overlapping avatars of the first of `members`, for use on a card. */
export function MemberAvatars({ members, style }) {
  const colors = useColors();
  return (
    <View style={[styles.avatars, style]}>
      {members.slice(0, MAX_AVATAR_COUNT).map((member) => (
        <View key={member.accountId} style={[styles.ring, { backgroundColor: colors.surface }]}>
          <MemberAvatar member={member} size={RING_SIZE - 4} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  avatars: { flexDirection: 'row', paddingLeft: OVERLAP },
  ring: { marginLeft: -OVERLAP, padding: 2, borderRadius: RADIUS.full },
});
