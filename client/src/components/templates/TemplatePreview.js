import { useIsFocused } from '@react-navigation/native';
import { getTemplateQuantity } from '@tallybag/common';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useTemplateForm } from '../../hooks/templates/useTemplateForm.js';
import { useDismissal } from '../../hooks/common/sheets/useDismissal.js';
import { useFormatters } from '../../hooks/common/useFormatters.js';
import { useIsTextLarge } from '../../hooks/common/useIsTextLarge.js';
import { useItemEmoji } from '../../hooks/items/useItemEmoji.js';
import { Button } from '../common/controls/Button.js';
import { HeroCard } from '../common/layout/Card.js';
import { CheckMark } from '../common/controls/CheckMark.js';
import { Chip } from '../common/controls/Chip.js';
import { Emoji } from '../common/Emoji.js';
import { Row, RowGroup } from '../common/controls/Row.js';
import { Screen } from '../common/layout/Screen.js';
import { ScreenHeader } from '../common/layout/ScreenHeader.js';
import { SectionHeading } from '../common/layout/SectionHeading.js';
import { Text } from '../common/Text.js';
import { ItemName } from '../items/ItemName.js';
import { TravelQuestions } from './TravelQuestions.js';

/** A template's items, all selected at first, and the button that creates the list. */
export function TemplatePreview({ template, onBack }) {
  const { t } = useTranslation('templates');
  const form = useTemplateForm(template);
  const { formatAmount, formatShortAmount } = useFormatters();
  const getEmoji = useItemEmoji(template.type);
  const isTextLarge = useIsTextLarge();
  const selectedCount = form.selectedItems.length;
  useDismissal(useIsFocused(), onBack);

  function renderItem(item) {
    const isSelected = form.selectedItems.includes(item);
    const quantity = getTemplateQuantity(item, form.nightCount);
    const amount = formatShortAmount({ ...item, quantity });
    return (
      <Row
        key={item.name}
        role="checkbox"
        aria-label={amount ? `${item.name}, ${formatAmount({ ...item, quantity })}` : item.name}
        aria-checked={isSelected}
        marker={<CheckMark isChecked={isSelected} />}
        emoji={getEmoji(item)}
        title={<ItemName name={item.name} amount={amount} />}
        onPress={() => form.toggleItem(item)}
      />
    );
  }

  return (
    <Screen
      header={<ScreenHeader title={template.name} onDismiss={onBack} />}
      footer={
        <Button
          label={t('create', { count: form.entryCount })}
          isLoading={form.isSaving}
          onPress={form.submit}
        />
      }
    >
      <HeroCard style={styles.hero}>
        <View style={styles.summary}>
          <Text variant="title" color="onHero">
            {t(`descriptions.${template.id}`)}
          </Text>
          <Text variant="caption" color="onHeroSecondary" isNumeric>
            {t('selectedCount', { selectedCount, count: template.items.length })}
          </Text>
          <Chip
            label={t(form.isAllSelected ? 'common:selectNone' : 'common:selectAll')}
            color="onHero"
            background="heroControl"
            onPress={form.toggleAll}
            style={styles.toggleAll}
          />
        </View>
        {!isTextLarge && <Emoji emoji={template.emoji} size={80} />}
      </HeroCard>
      {form.hasQuestions && <TravelQuestions control={form.control} />}
      {form.groups.map((group) => (
        <Fragment key={group.id}>
          <SectionHeading emoji={group.icon} title={group.label} />
          <RowGroup>{group.items.map(renderItem)}</RowGroup>
        </Fragment>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { flexDirection: 'row', alignItems: 'center' },
  summary: { flex: 1, gap: 2 },
  toggleAll: { alignSelf: 'flex-start', marginTop: SPACING.sm },
});
