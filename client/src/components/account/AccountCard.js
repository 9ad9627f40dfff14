import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { addEmailBreaks } from '../../hooks/account/addEmailBreaks.js';
import { useDisplayName } from '../../hooks/account/useDisplayName.js';
import { useSessionState } from '../../hooks/account/useSession.js';
import { Avatar } from '../common/Avatar.js';
import { Badge } from '../common/Badge.js';
import { HeroCard } from '../common/layout/Card.js';
import { Text } from '../common/Text.js';

export function AccountCard({ account }) {
  const { t } = useTranslation('account');
  const displayName = useDisplayName(account);
  const status = useSessionState((state) => state.subscriptionStatus);
  const isPro = useSessionState((state) => state.isPro);

  return (
    <HeroCard style={styles.card}>
      <Avatar
        name={displayName}
        size={72}
        variant="display"
        color="onHeroFill"
        background="heroPrimaryFill"
      />
      <Text variant="title" color="onHero" isCentered style={styles.email}>
        {addEmailBreaks(account.email)}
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
  email: { alignSelf: 'stretch' },
});
