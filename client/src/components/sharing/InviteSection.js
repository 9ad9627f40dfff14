import { LIMITS } from '@tallybag/common';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme.js';
import { useColors } from '../../hooks/common/useColors.js';
import { useIsOnline } from '../../hooks/common/useIsOnline.js';
import { useIsTextLarge } from '../../hooks/common/useIsTextLarge.js';
import { useProAccess } from '../../hooks/account/useProAccess.js';
import { Badge } from '../common/Badge.js';
import { Button } from '../common/controls/Button.js';
import { Emoji } from '../common/Emoji.js';
import { Notice } from '../common/Notice.js';
import { Text } from '../common/Text.js';
import { InvitationCard } from './InvitationCard.js';

/** The owner's invitation controls. `sharing` is the result of `useListSharing`. */
export function InviteSection({ list, sharing }) {
  const { t } = useTranslation('sharing');
  const colors = useColors();
  const isOnline = useIsOnline();
  const isTextLarge = useIsTextLarge();
  const { isPro } = useProAccess();
  const limit = LIMITS.guestCount;
  const guestCount = sharing.members.filter(({ role }) => role === 'guest').length;

  if (guestCount >= limit) {
    return (
      <Notice icon="people" title={t('invite.full')} message={t('invite.fullHint', { limit })} />
    );
  }
  if (sharing.invitation && isPro) {
    return <InvitationCard list={list} invitation={sharing.invitation} />;
  }
  return (
    <View style={[styles.section, { backgroundColor: colors.primaryContainer }]}>
      <View style={styles.heading}>
        {!isTextLarge && <Emoji emoji="💌" size={36} />}
        <Text role="heading" variant="title" style={styles.title}>
          {t('invite.title')}
        </Text>
        {!isPro && <Badge label={t('common:pro')} color="primary" background="surface" />}
      </View>
      <Text variant="paragraph" color="textSecondary">
        {t('invite.hint', { limit })}
      </Text>
      <Button
        icon="person-add-outline"
        label={t('invite.create')}
        isDisabled={!isOnline}
        isLoading={sharing.isInviting}
        onPress={sharing.createInvitation}
        style={styles.button}
      />
      {isPro && sharing.canRecallInvitation && (
        <Button
          label={t('invite.showAgain')}
          variant="text"
          isLoading={sharing.isRecalling}
          onPress={sharing.recallInvitation}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm, padding: SPACING.lg, borderRadius: RADIUS.card },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
  button: { marginTop: SPACING.xs },
});
