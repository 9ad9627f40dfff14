import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../common/controls/Button.js';
import { EmptyState } from '../common/EmptyState.js';

export function EmptyRestock({ hasHistory }) {
  const { t } = useTranslation('history');
  const navigation = useNavigation();
  return (
    <EmptyState
      emojis={hasHistory ? ['🧺', '🥛', '✨'] : ['💡', '🥛', '🥚']}
      title={t(hasHistory ? 'restock.nothingDueTitle' : 'restock.noHistoryTitle')}
      message={t(hasHistory ? 'restock.nothingDueMessage' : 'restock.noHistoryMessage')}
    >
      <Button variant="tonal" label={t('goToLists')} onPress={() => navigation.navigate('Lists')} />
    </EmptyState>
  );
}
