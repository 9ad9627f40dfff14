import { useIsFocused } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Background } from '../../components/common/layout/Background.js';
import { HomePane } from '../../components/lists/home/HomePane.js';
import { createDeferredComponent } from '../../components/common/createDeferredComponent.js';
import { PaneFrame } from '../../components/lists/PaneFrame.js';
import { SPACING } from '../../constants/theme.js';
import { useAndroidBack } from '../../hooks/common/useAndroidBack.js';
import { useIsTwoPane } from '../../hooks/common/useIsTwoPane.js';
import { useListPrefetch } from '../../hooks/lists/useListPrefetch.js';
import { useListSummaries } from '../../hooks/lists/useLists.js';
import {
  activateHomePane,
  activateListPane,
  useSelectedListStore,
} from '../../store/useSelectedListStore.js';

const ListPane = createDeferredComponent('ListPane');

/** Each pane keeps its position in the tree, so that resizing the window does not remount it. */
export function HomeScreen() {
  const lists = useListSummaries();
  const isTwoPane = useIsTwoPane();
  const isFocused = useIsFocused();
  const selectedListId = useSelectedListStore((state) => state.selectedListId);
  const isListPaneActive = useSelectedListStore((state) => state.isListPaneActive);
  const selectedList = lists?.find((list) => list.id === selectedListId);
  const isListAlone = !isTwoPane && isListPaneActive && Boolean(selectedList);
  useAndroidBack(isListAlone && isFocused, activateHomePane);
  useListPrefetch(lists, { isEnabled: isFocused });

  if (!lists) {
    return <Background />;
  }
  const listId = isTwoPane || isListAlone ? (selectedList ?? lists[0])?.id : undefined;
  return (
    <Background>
      {!isListAlone && (
        <PaneFrame onActivate={activateHomePane} style={listId && styles.homePane}>
          <HomePane lists={lists} selectedListId={listId} />
        </PaneFrame>
      )}
      {listId && (
        <PaneFrame
          onActivate={() => activateListPane(listId)}
          style={isTwoPane && styles.listFrame}
        >
          <ListPane
            key={listId}
            listId={listId}
            dismissal={isListAlone ? 'back' : null}
            onDismiss={activateHomePane}
            style={styles.listPane}
          />
        </PaneFrame>
      )}
    </Background>
  );
}

const styles = StyleSheet.create({
  homePane: { maxWidth: 400 },
  listFrame: { flex: 1.5, maxWidth: 760, paddingTop: SPACING.xxl },
  listPane: { maxWidth: '100%' },
});
