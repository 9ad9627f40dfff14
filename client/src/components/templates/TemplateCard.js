import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LIST_TYPE_ICONS } from '../../constants/listTypes.js';
import { SPACING } from '../../constants/theme.js';
import { useIsTextLarge } from '../../hooks/common/useIsTextLarge.js';
import { Card } from '../common/layout/Card.js';
import { EmojiTile } from '../common/Emoji.js';
import { Icon } from '../common/Icon.js';
import { Text } from '../common/Text.js';
import { Touchable } from '../common/controls/Touchable.js';

export function TemplateCard({ template, onPress }) {
  const { t } = useTranslation('templates');
  const isTextLarge = useIsTextLarge();
  const description = t(`descriptions.${template.id}`);
  const itemCount = t('itemCount', { count: template.items.length });
  return (
    <Touchable aria-label={[template.name, description, itemCount].join(', ')} onPress={onPress}>
      <Card style={styles.card}>
        {!isTextLarge && (
          <EmojiTile
            emoji={template.emoji}
            color={LIST_TYPE_ICONS[template.type].color}
            size={60}
          />
        )}
        <View style={styles.text}>
          <Text variant="title">{template.name}</Text>
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
          <Text variant="label" color="primary">
            {itemCount}
          </Text>
        </View>
        <Icon name="chevron-forward" size={18} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: SPACING.md },
  text: { flex: 1 },
});
