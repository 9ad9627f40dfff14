import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../../constants/theme.js';
import { useServices } from '../../hooks/common/useServices.js';
import { Touchable } from '../common/controls/Touchable.js';
import { Text } from '../common/Text.js';

/** Links to the operator's privacy policy and terms. A link whose URL is not set is omitted. */
export function LegalLinks() {
  const { t } = useTranslation('account');
  const { legalUrls, linking } = useServices();
  const links = Object.entries(legalUrls).filter(([, url]) => url);
  if (links.length === 0) {
    return null;
  }
  return (
    <View style={styles.links}>
      {links.map(([name, url]) => (
        <Touchable
          key={name}
          role="link"
          aria-label={t(`legal.${name}`)}
          onPress={() => linking.openUrl(url)}
          style={styles.link}
        >
          <Text variant="label" color="textSecondary" style={styles.label}>
            {t(`legal.${name}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  link: { minHeight: SIZES.touchTarget, justifyContent: 'center', paddingHorizontal: SPACING.md },
  label: { textDecorationLine: 'underline' },
});
