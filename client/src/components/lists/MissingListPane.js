import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useLostLists } from '../../hooks/sharing/useLostLists.js';
import { Button } from '../common/controls/Button.js';
import { EmptyState } from '../common/EmptyState.js';
import { Pane } from '../common/layout/Screen.js';

/** Replaces a list that no longer exists, and shows the reason if access to it was lost. */
export function MissingListPane({ listId }) {
  const { t } = useTranslation('lists');
  const navigation = useNavigation();
  const lostList = useLostLists().findLast((entry) => entry.listId === listId);
  return (
    <Pane>
      <EmptyState
        emojis={['🔍']}
        title={t('detail.missingTitle')}
        message={t(lostList ? `sharing:lost.reasons.${lostList.reason}` : 'detail.missingMessage')}
      >
        <Button
          label={t('detail.backToLists')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Lists' }, { pop: true })}
        />
      </EmptyState>
    </Pane>
  );
}
