import { Background } from '../../components/common/layout/Background.js';
import { MissingListPane } from '../../components/lists/MissingListPane.js';
import { SectionsEditor } from '../../components/sections/SectionsEditor.js';
import { useItems } from '../../hooks/items/useItems.js';
import { useList } from '../../hooks/lists/useLists.js';

export function SectionsScreen({ route }) {
  const { listId } = route.params;
  const list = useList(listId);
  const items = useItems(listId);

  if (!list || !items) {
    return <Background>{list === null && <MissingListPane listId={listId} />}</Background>;
  }
  return <SectionsEditor list={list} items={items} />;
}
