import { Background } from '../../components/common/layout/Background.js';
import { ListPane } from '../../components/lists/ListPane.js';
import { MissingListPane } from '../../components/lists/MissingListPane.js';

export function ListDetailScreen({ route }) {
  const { listId } = route.params;
  return (
    <Background>
      <ListPane key={listId} listId={listId} missingPane={<MissingListPane listId={listId} />} />
    </Background>
  );
}
