import { Background } from '../../components/common/layout/Background.js';
import { MissingListPane } from '../../components/lists/MissingListPane.js';
import { AisleOrderEditor } from '../../components/categories/AisleOrderEditor.js';
import { useItems } from '../../hooks/items/useItems.js';
import { useList } from '../../hooks/lists/useLists.js';

export function AisleOrderScreen({ route }) {
  const listId = route.params?.listId;
  const list = useList(listId);
  const items = useItems(listId);

  if (!list || !items) {
    const isMissing = !listId || list === null;
    return <Background>{isMissing && <MissingListPane listId={listId} />}</Background>;
  }
  return <AisleOrderEditor list={list} items={items} storeName={route.params.storeName} />;
}
