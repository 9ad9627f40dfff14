import { Background } from '../../components/common/layout/Background.js';
import { ListPane } from '../../components/lists/ListPane.js';

export function ListDetailScreen({ route }) {
  return (
    <Background>
      <ListPane key={route.params.listId} listId={route.params.listId} />
    </Background>
  );
}
