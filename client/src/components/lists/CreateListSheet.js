import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useListLimit } from '../../hooks/lists/useListLimit.js';
import { ActionGrid, ActionTile } from '../common/controls/ActionTile.js';
import { Sheet, SheetTitle } from '../common/layout/Sheet.js';
import { AiEntryTiles } from '../ai/AiEntryTiles.js';

/** The options for creating a list, opened by the centre tab button. */
export function CreateListSheet({ isOpen, onClose }) {
  const { t } = useTranslation('lists');
  const navigation = useNavigation();
  const { requireListCapacity } = useListLimit();

  function startList(routeName) {
    onClose();
    requireListCapacity(() => navigation.navigate(routeName));
  }

  function joinList() {
    onClose();
    navigation.navigate('JoinList');
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} label={t('create.title')}>
      <SheetTitle title={t('create.title')} onClose={onClose} />
      <ActionGrid>
        <ActionTile
          emoji="📝"
          tone="primary"
          title={t('create.blank')}
          subtitle={t('create.blankHint')}
          onPress={() => startList('ListEditor')}
        />
        <ActionTile
          emoji="📚"
          tone="primary"
          title={t('create.template')}
          subtitle={t('create.templateHint')}
          onPress={() => startList('Templates')}
        />
        <AiEntryTiles onSelect={onClose} />
        <ActionTile
          emoji="🔗"
          tone="warning"
          title={t('create.join')}
          subtitle={t('create.joinHint')}
          onPress={joinList}
        />
      </ActionGrid>
    </Sheet>
  );
}
