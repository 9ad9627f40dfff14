import { useNavigation } from '@react-navigation/native';
import { formatItemName } from '@tallybag/common';
import { useTranslation } from 'react-i18next';
import { useItemEmoji } from '../../hooks/items/useItemEmoji.js';
import { useIntervalDescription } from '../../hooks/restock/useRestock.js';
import { Button } from '../common/controls/Button.js';
import { EmptyState } from '../common/EmptyState.js';
import { Icon } from '../common/Icon.js';
import { Notice } from '../common/Notice.js';
import { Row, RowGroup } from '../common/controls/Row.js';
import { SectionHeading } from '../common/layout/SectionHeading.js';
import { RestockHero } from './RestockHero.js';

const PREVIEW_ITEM_COUNT = 2;

/** A free user's view: the suggestion count, the first suggestions and buttons to the paywall. */
export function RestockPreview({ sections, list }) {
  const { t } = useTranslation('restock');
  const navigation = useNavigation();
  const getEmoji = useItemEmoji();
  const describeInterval = useIntervalDescription();
  const openPaywall = () => navigation.navigate('Paywall', { reason: 'restock' });

  if (sections.length === 0) {
    return (
      <EmptyState emojis={['💡', '🥛', '🥚']} title={t('lockedTitle')} message={t('lockedMessage')}>
        <Button label={t('seePro')} onPress={openPaywall} />
      </EmptyState>
    );
  }

  const [firstSection] = sections;
  const previewSuggestions = firstSection.values.slice(0, PREVIEW_ITEM_COUNT);
  const lockedCount = sections.flatMap(({ values }) => values).length - previewSuggestions.length;

  return (
    <>
      <RestockHero
        section={firstSection}
        list={list}
        actionLabel={t('unlock')}
        onAction={openPaywall}
      />
      <SectionHeading emoji={firstSection.emoji} title={t(firstSection.key)} />
      <RowGroup>
        {previewSuggestions.map((suggestion) => (
          <Row
            key={suggestion.normalizedName}
            emoji={getEmoji(suggestion)}
            title={formatItemName(suggestion.name)}
            subtitle={describeInterval(suggestion)}
            trailing={<Icon name="lock-closed-outline" size={18} />}
          />
        ))}
      </RowGroup>
      {lockedCount > 0 && (
        <Notice
          emoji="✨"
          title={t('lockedCount', { count: lockedCount })}
          message={t('lockedCountMessage')}
          action={{ label: t('seePro'), onPress: openPaywall }}
        />
      )}
    </>
  );
}
