import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../constants/theme.js';
import { useColors } from '../../../hooks/common/useColors.js';
import { useIsTextLarge } from '../../../hooks/common/useIsTextLarge.js';
import { useCardProgress } from '../../../hooks/lists/useCardProgress.js';
import { usePrefetchList } from '../../../hooks/lists/useListPrefetch.js';
import { useListMembers } from '../../../hooks/sharing/useListMembers.js';
import { useMembersLabel } from '../../../hooks/sharing/useMembersLabel.js';
import { useNewItemCount } from '../../../hooks/sharing/useNewItems.js';
import { useSharedBadge } from '../../../hooks/sharing/useSharedList.js';
import { useDueBadge } from '../../../hooks/tasks/useDueBadge.js';
import { Badge } from '../../common/Badge.js';
import { Touchable } from '../../common/controls/Touchable.js';
import { Card } from '../../common/layout/Card.js';
import { ProgressBar } from '../../common/ProgressBar.js';
import { Text } from '../../common/Text.js';
import { getAvatarsWidth, MemberAvatars } from '../../sharing/MemberAvatar.js';
import { SharedBadge } from '../../sharing/SharedBadge.js';
import { ListTypeTile } from '../ListTypeTile.js';

const STATUS_COLORS = { warning: 'warning', exceeded: 'error' };

/** `list` is a list summary. Memoized, so `onOpen(listId)` and `onRemove(list)` must be stable. */
export const ListCard = memo(function ListCard({ list, isSelected, onOpen, onRemove }) {
  const { t } = useTranslation('lists');
  const colors = useColors();
  const isTextLarge = useIsTextLarge();
  const { bar, money } = useCardProgress(list);
  const members = useListMembers(list.id);
  const newItemCount = useNewItemCount(list.id);
  const sharedBadge = useSharedBadge(list);
  // The avatars show that a list is shared, but not that sharing is paused.
  const hasSharedBadge = sharedBadge !== null && (sharedBadge.isPaused || members.length === 0);
  const membersLabel = useMembersLabel(members);
  const dueBadge = useDueBadge(list.id);
  const prefetchList = usePrefetchList();
  const counts = t('card.counts', { count: list.itemCount, openCount: list.openCount });
  const newLabel = newItemCount > 0 && t('card.new', { count: newItemCount });
  const labelParts = [
    list.name,
    counts,
    newLabel,
    hasSharedBadge && sharedBadge.label,
    dueBadge?.label,
    money && `${money.spent} ${money.suffix}`,
    money?.planLabel,
    money?.statusLabel,
    membersLabel,
  ];
  const removeLabel = t(list.role === 'guest' ? 'card.leave' : 'card.delete');
  const removeList = () => onRemove(list);

  return (
    <View>
      <Touchable
        aria-label={labelParts.filter(Boolean).join(', ')}
        accessibilityHint={t('card.hint')}
        accessibilityActions={[{ name: 'remove', label: removeLabel }]}
        onAccessibilityAction={removeList}
        onKeyDown={(event) => event.key === 'Delete' && removeList()}
        // A tap lasts about 100 ms, in which the list can be read.
        onPressIn={() => prefetchList(list.id)}
        onPress={() => onOpen(list.id)}
        onLongPress={removeList}
      >
        <Card style={isSelected && [styles.selected, { borderColor: colors.primary }]}>
          <View style={styles.heading}>
            {!isTextLarge && <ListTypeTile type={list.type} emoji={list.emoji} size={48} />}
            <View style={[styles.details, { paddingRight: getAvatarsWidth(members) }]}>
              <View style={styles.titles}>
                <Text variant="title">{list.name}</Text>
                <View style={styles.counts}>
                  <Text variant="caption" color="textSecondary">
                    {counts}
                    {newLabel && '\u00A0·'}
                  </Text>
                  {newLabel && (
                    <Text variant="label" color="ai">
                      {newLabel}
                    </Text>
                  )}
                  {hasSharedBadge && <SharedBadge {...sharedBadge} />}
                </View>
              </View>
              {dueBadge && <Badge {...dueBadge} />}
            </View>
          </View>
          {bar && (
            <View style={styles.progress}>
              <ProgressBar {...bar} />
              {money && <CardAmounts money={money} />}
            </View>
          )}
        </Card>
      </Touchable>
      {/* Inside the button, the initials would count as visible words that its label lacks. */}
      {members.length > 0 && <MemberAvatars members={members} style={styles.avatars} />}
    </View>
  );
});

function CardAmounts({ money: { spent, suffix, status, statusLabel, isPlanOver, planLabel } }) {
  return (
    <View style={styles.amounts}>
      <Text variant="caption" color="textSecondary" isNumeric>
        <Text variant="label">{spent}</Text> {suffix}
      </Text>
      <Text variant="label" color={isPlanOver ? 'warning' : 'primary'} isNumeric>
        {planLabel}
      </Text>
      {status !== 'normal' && (
        <Text variant="label" color={STATUS_COLORS[status]} isNumeric style={styles.status}>
          {statusLabel}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  selected: { borderWidth: 2, padding: SPACING.lg - 1 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  avatars: { position: 'absolute', top: SPACING.xl, right: SPACING.lg, pointerEvents: 'none' },
  // A badge that would leave the name too little room moves below it.
  details: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  titles: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
  counts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.xs },
  progress: { gap: SPACING.sm },
  amounts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  status: { width: '100%' },
});
