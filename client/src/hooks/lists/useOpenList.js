import { NavigationContainerRefContext } from '@react-navigation/native';
import { useCallback, useContext } from 'react';
import { useSelectedListStore } from '../../store/useSelectedListStore.js';
import { useIsTwoPane } from '../common/useIsTwoPane.js';

/** Returns a function that closes the screens above the tabs and shows a list. */
export function useOpenList() {
  const rootNavigation = useContext(NavigationContainerRefContext);
  const isTwoPane = useIsTwoPane();

  return useCallback(
    (listId) => {
      useSelectedListStore.setState({ selectedListId: listId, isListPaneActive: isTwoPane });
      if (isTwoPane) {
        rootNavigation.navigate('Tabs', { screen: 'Lists' }, { pop: true });
        return;
      }
      const state = rootNavigation.getRootState();
      const openRoute = state.routes.find(
        (route) => route.name === 'ListDetail' && route.params.listId === listId,
      );
      const listRoute = openRoute ?? { name: 'ListDetail', params: { listId } };
      rootNavigation.resetRoot({ ...state, index: 1, routes: [state.routes[0], listRoute] });
    },
    [isTwoPane, rootNavigation],
  );
}
