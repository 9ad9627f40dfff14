import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme.js';
import { useColors } from '../../hooks/common/useColors.js';
import { useSessionState } from '../../hooks/account/useSession.js';
import { Badge } from '../common/Badge.js';
import { HeroCard } from '../common/layout/Card.js';
import { Text } from '../common/Text.js';

export function AccountCard({ email }) {
  const { t } = useTranslation('account');
  const colors = useColors();
  const status = useSessionState((state) => state.subscriptionStatus);
  const isPro = useSessionState((state) => state.isPro);

  return (
    <HeroCard style={styles.card}>
      <View aria-hidden style={[styles.avatar, { backgroundColor: colors.heroPrimaryFill }]}>
        <Text variant="display" color="onHeroFill">
          {email[0].toUpperCase()}
        </Text>
      </View>
      <Text variant="title" color="onHero" isCentered style={styles.email}>
        {email}
      </Text>
      <Badge
        label={t(`account.status.${status}`)}
        icon={isPro ? 'sparkles' : undefined}
        color="onHero"
        background="heroControl"
      />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: SPACING.xl },
  avatar: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
  email: { alignSelf: 'stretch' },
});
