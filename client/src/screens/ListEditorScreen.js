import { Background } from '../components/common/Background.js';
import { MissingListPane } from '../components/listDetail/MissingListPane.js';
import { ListForm } from '../components/lists/ListForm.js';
import { useList } from '../hooks/useLists.js';

export function ListEditorScreen({ route }) {
  const listId = route.params?.listId;
  const list = useList(listId);

  if (listId && !list) {
    return <Background>{list === null && <MissingListPane listId={listId} />}</Background>;
  }
  return <ListForm list={list} />;
}
