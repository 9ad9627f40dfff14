import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useProAccess } from '../../hooks/account/useProAccess.js';
import { ActionTile } from '../common/controls/ActionTile.js';

const AI_ENTRY_EMOJIS = { VoiceAdd: '🎙️', ImportText: '📋', ScanPhoto: '📷' };

/** The three AI entries. Without `listId` they build a new list. */
export function AiEntryTiles({ listId, onSelect }) {
  const { t } = useTranslation('lists');
  const navigation = useNavigation();
  const { isPro, requirePro } = useProAccess();

  function openEntry(routeName) {
    onSelect();
    requirePro('ai', () => navigation.navigate(routeName, listId ? { listId } : {}));
  }

  return Object.entries(AI_ENTRY_EMOJIS).map(([routeName, emoji]) => (
    <ActionTile
      key={routeName}
      emoji={emoji}
      title={t(`aiEntries.${routeName}.title`)}
      subtitle={t(`aiEntries.${routeName}.hint`)}
      isLocked={!isPro}
      onPress={() => openEntry(routeName)}
    />
  ));
}
