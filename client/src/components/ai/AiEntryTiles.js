import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useProAccess } from '../../hooks/account/useProAccess.js';
import { ActionTile } from '../common/controls/ActionTile.js';

const AI_ENTRY_EMOJIS = { VoiceAdd: '🎙️', ImportText: '📋', ScanPhoto: '📷' };

/** The three AI entries. Without `listId` they build a new list. */
export function AiEntryTiles({ listId, onSelect }) {
  const { t } = useTranslation('ai');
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
      title={t(`entries.${routeName}.title`)}
      subtitle={t(`entries.${routeName}.hint`)}
      badge={isPro ? null : t('common:pro')}
      onPress={() => openEntry(routeName)}
    />
  ));
}
