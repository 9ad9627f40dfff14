import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useIsTextLarge } from '../../hooks/common/useIsTextLarge.js';
import { Button } from '../common/controls/Button.js';
import { Card } from '../common/layout/Card.js';
import { EmojiTile } from '../common/Emoji.js';
import { Text } from '../common/Text.js';
import { ResultNotice } from './ResultNotice.js';

/** One file operation. `name` selects its translations; `task` is `{ start, isPending, result }`. */
export function FileTaskCard({
  name,
  emoji,
  tileColor,
  description,
  task,
  buttonVariant = 'tonal',
  isDisabled = false,
}) {
  const { t } = useTranslation('backup');
  const isTextLarge = useIsTextLarge();
  return (
    <Card>
      <View style={styles.heading}>
        {!isTextLarge && <EmojiTile emoji={emoji} color={tileColor} />}
        <View style={styles.text}>
          <Text role="heading" variant="title">
            {t(`${name}.title`)}
          </Text>
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        </View>
      </View>
      <ResultNotice result={task.result} />
      <Button
        label={t(task.isPending ? `${name}.pending` : `${name}.action`)}
        variant={buttonVariant}
        isDisabled={isDisabled}
        isLoading={task.isPending}
        onPress={task.start}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1, gap: 2 },
});
