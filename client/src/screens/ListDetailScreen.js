import { Background } from '../components/common/Background.js';
import { ListPane } from '../components/listDetail/ListPane.js';

export function ListDetailScreen({ route }) {
  return (
    <Background>
      <ListPane key={route.params.listId} listId={route.params.listId} />
    </Background>
  );
}
