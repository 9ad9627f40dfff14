import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useInvitationText } from '../../hooks/sharing/useInvitationText.js';
import { useTextSharing } from '../../hooks/sharing/useTextSharing.js';
import { useAnnouncement } from '../../hooks/common/useAnnouncement.js';
import { Button } from '../common/controls/Button.js';
import { HeroCard } from '../common/layout/Card.js';
import { Chip } from '../common/controls/Chip.js';
import { Text } from '../common/Text.js';

export function InvitationCard({ list, invitation }) {
  const { t } = useTranslation('sharing');
  const { link, expiryDate, message } = useInvitationText(list, invitation);
  const { shareText, copyText } = useTextSharing();
  useAnnouncement(`${t('invite.codeLabel')}, ${invitation.code}`);

  return (
    <HeroCard>
      <View style={styles.code}>
        <Text variant="label" color="onHeroSecondary" isCentered>
          {t('invite.codeLabel')}
        </Text>
        <Text variant="headline" color="onHero" isCentered selectable>
          {invitation.code}
        </Text>
        <Text variant="caption" color="onHeroSecondary" isCentered>
          {t('invite.expiry', { date: expiryDate })}
        </Text>
      </View>
      <Button
        icon="paper-plane-outline"
        label={t('invite.send')}
        variant="hero"
        onPress={() => shareText(message)}
      />
      <Chip
        icon="link-outline"
        label={t('invite.copyLink')}
        color="onHero"
        background="heroControl"
        onPress={() => copyText(link)}
        style={styles.copy}
      />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  code: { gap: SPACING.xs },
  copy: { alignSelf: 'center' },
});
