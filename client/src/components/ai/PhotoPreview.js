import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme.js';
import { Card } from '../common/layout/Card.js';
import { Emoji } from '../common/Emoji.js';

export function PhotoPreview({ uri, label, isReadable }) {
  const { t } = useTranslation('ai');
  return (
    <Card style={styles.card}>
      <View style={styles.frame}>
        {isReadable ? (
          <Image
            source={{ uri }}
            contentFit="contain"
            cachePolicy="none"
            accessible
            accessibilityLabel={label ?? t('scan.photo')}
            style={StyleSheet.absoluteFill}
          />
        ) : (
          <Emoji emoji="🖼️" size={104} />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: SPACING.sm },
  frame: {
    flexGrow: 1,
    minHeight: 180,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.control,
  },
});
