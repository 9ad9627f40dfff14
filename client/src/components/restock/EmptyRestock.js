import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../common/controls/Button.js';
import { EmptyState } from '../common/EmptyState.js';

export function EmptyRestock({ hasHistory }) {
  const { t } = useTranslation('restock');
  const navigation = useNavigation();
  return (
    <EmptyState
      emojis={hasHistory ? ['🧺', '🥛', '✨'] : ['💡', '🥛', '🥚']}
      title={t(hasHistory ? 'nothingDueTitle' : 'noHistoryTitle')}
      message={t(hasHistory ? 'nothingDueMessage' : 'noHistoryMessage')}
    >
      <Button
        variant="tonal"
        label={t('lists:goToLists')}
        onPress={() => navigation.navigate('Lists')}
      />
    </EmptyState>
  );
}
