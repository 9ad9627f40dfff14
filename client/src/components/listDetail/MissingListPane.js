import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../common/Button.js';
import { EmptyState } from '../common/EmptyState.js';
import { Pane } from '../common/Screen.js';

export function MissingListPane({ style }) {
  const { t } = useTranslation('lists');
  const navigation = useNavigation();
  return (
    <Pane style={style}>
      <EmptyState
        emojis={['🔍']}
        title={t('detail.missingTitle')}
        message={t('detail.missingMessage')}
      >
        <Button
          label={t('detail.backToLists')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Lists' }, { pop: true })}
        />
      </EmptyState>
    </Pane>
  );
}
