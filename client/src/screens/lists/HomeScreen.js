import { StyleSheet } from 'react-native';
import { Background } from '../../components/common/layout/Background.js';
import { HomePane } from '../../components/lists/HomePane.js';
import { ListPane } from '../../components/lists/ListPane.js';
import { SPACING } from '../../constants/theme.js';
import { useIsTwoPane } from '../../hooks/common/useIsTwoPane.js';
import { useListSummaries } from '../../hooks/lists/useLists.js';
import { useSelectedListStore } from '../../store/useSelectedListStore.js';

export function HomeScreen() {
  const lists = useListSummaries();
  const isTwoPane = useIsTwoPane();
  const selectedListId = useSelectedListStore((state) => state.selectedListId);

  if (!lists) {
    return <Background />;
  }
  if (!isTwoPane || lists.length === 0) {
    return (
      <Background>
        <HomePane lists={lists} />
      </Background>
    );
  }

  const selectedList = lists.find((list) => list.id === selectedListId) ?? lists[0];
  return (
    <Background>
      <HomePane lists={lists} selectedListId={selectedList.id} style={styles.homePane} />
      <ListPane
        key={selectedList.id}
        listId={selectedList.id}
        dismissal={null}
        style={styles.listPane}
      />
    </Background>
  );
}

const styles = StyleSheet.create({
  homePane: { maxWidth: 400 },
  listPane: { flex: 1.5, maxWidth: 760, paddingTop: SPACING.xl },
});
