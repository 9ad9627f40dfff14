import { useEffect, useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useColors } from '../../hooks/common/useColors.js';
import {
  releaseSwipedItem,
  setSwipedItem,
  useSwipedItemStore,
} from '../../store/useSwipedItemStore.js';
import { Icon } from '../common/Icon.js';
import { Text } from '../common/Text.js';
import { Touchable } from '../common/controls/Touchable.js';

// A closed row ignores drags to the right, which belong to the iOS back gesture.
const DISABLED_DRAG_OFFSET = 10_000;

/** Reveals Edit and Delete on a swipe to the left. `children(isSwiped)` renders the row. */
export function SwipeableRow({ itemId, onEdit, onDelete, style, children }) {
  const { t } = useTranslation();
  const swipeableRef = useRef(null);
  const isSwiped = useSwipedItemStore((state) => state.itemId === itemId);

  // FlashList reuses this component for another item, which must not inherit an open swipe.
  useLayoutEffect(() => {
    swipeableRef.current.reset();
    return () => releaseSwipedItem(itemId);
  }, [itemId]);

  useEffect(() => {
    if (!isSwiped) {
      return undefined;
    }
    const swipeable = swipeableRef.current;
    return () => swipeable.close();
  }, [isSwiped]);

  function selectAction(action) {
    swipeableRef.current.close();
    action();
  }

  // The empty frame gives the swipe its width, and the buttons mount only during a swipe.
  const renderActions = () => (
    <View style={styles.actions}>
      {isSwiped && (
        <>
          <SwipeAction
            icon="create-outline"
            label={t('edit')}
            color="primary"
            background="primaryContainer"
            onPress={() => selectAction(onEdit)}
          />
          <SwipeAction
            icon="trash-outline"
            label={t('delete')}
            color="onError"
            background="error"
            onPress={() => selectAction(onDelete)}
          />
        </>
      )}
    </View>
  );

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      renderRightActions={renderActions}
      overshootRight={false}
      dragOffsetFromLeftEdge={isSwiped ? undefined : DISABLED_DRAG_OFFSET}
      onSwipeableOpenStartDrag={() => setSwipedItem(itemId)}
      onSwipeableClose={() => releaseSwipedItem(itemId)}
      containerStyle={style}
    >
      {children(isSwiped)}
    </ReanimatedSwipeable>
  );
}

function SwipeAction({ icon, label, color, background, onPress }) {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.action, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} size={20} color={color} />
      <Text variant="tab" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  actions: { width: 152, flexDirection: 'row' },
  action: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
