import { Background } from '../../components/common/layout/Background.js';
import { MissingListPane } from '../../components/lists/MissingListPane.js';
import { ListForm } from '../../components/lists/ListForm.js';
import { useList } from '../../hooks/lists/useLists.js';

export function ListEditorScreen({ route }) {
  const listId = route.params?.listId;
  const list = useList(listId);

  if (listId && !list) {
    return <Background>{list === null && <MissingListPane listId={listId} />}</Background>;
  }
  return <ListForm list={list} />;
}
