import { useEffect, useLayoutEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useColors } from '../../hooks/common/useColors.js';
import {
  releaseSwipedItem,
  setSwipedItem,
  useSwipedItemStore,
} from '../../store/useSwipedItemStore.js';
import { Icon } from '../common/Icon.js';
import { Text } from '../common/Text.js';
import { Touchable } from '../common/controls/Touchable.js';

const ACTIONS_WIDTH = 152;
const MIN_DRAG_DISTANCE = 10;
// A released row comes to rest as if the finger had moved on for this long.
const FLING_DURATION_SECONDS = 0.05;
const SPRING = { mass: 2, damping: 1000, stiffness: 700, overshootClamping: true };

function closeRow(offset, itemId, velocity = 0) {
  'worklet';
  offset.set(
    withSpring(0, { ...SPRING, velocity }, (isFinished) => {
      if (isFinished) {
        scheduleOnRN(releaseSwipedItem, itemId);
      }
    }),
  );
}

function createSwipeGesture(offset, itemId, isSwiped) {
  // A closed row ignores drags to the right, which belong to the iOS back gesture.
  const activeOffset = isSwiped ? [-MIN_DRAG_DISTANCE, MIN_DRAG_DISTANCE] : -MIN_DRAG_DISTANCE;
  return Gesture.Pan()
    .withTestId(`swipe-${itemId}`)
    .activeOffsetX(activeOffset)
    .onStart(() => scheduleOnRN(setSwipedItem, itemId))
    .onChange(({ changeX }) => offset.set(clamp(offset.get() + changeX, -ACTIONS_WIDTH, 0)))
    .onEnd(({ velocityX }) => {
      if (offset.get() + velocityX * FLING_DURATION_SECONDS < -ACTIONS_WIDTH / 2) {
        offset.set(withSpring(-ACTIONS_WIDTH, { ...SPRING, velocity: velocityX }));
      } else {
        closeRow(offset, itemId, velocityX);
      }
    });
}

/**
 * Reveals Edit and Delete on a swipe to the left. `children(isSwiped)` renders the row, in a view
 * with `contentStyle`.
 * Not ReanimatedSwipeable, whose two gestures and five animated views are half the cost of a row.
 */
export function SwipeableRow({ itemId, onEdit, onDelete, style, contentStyle, children }) {
  const isSwiped = useSwipedItemStore((state) => state.itemId === itemId);
  const offset = useSharedValue(0);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const gesture = useMemo(
    () => createSwipeGesture(offset, itemId, isSwiped),
    [isSwiped, itemId, offset],
  );
  const close = () => closeRow(offset, itemId);

  // FlashList reuses this component for another item, which must not inherit an open swipe.
  useLayoutEffect(
    () => () => {
      offset.set(0);
      releaseSwipedItem(itemId);
    },
    [itemId, offset],
  );

  // Another row was swiped, or the list was scrolled.
  useEffect(
    () => (isSwiped ? () => offset.set(withSpring(0, SPRING)) : undefined),
    [isSwiped, offset],
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={[styles.frame, style]}>
        {isSwiped && <SwipeActions onEdit={onEdit} onDelete={onDelete} onClose={close} />}
        <Animated.View style={[contentStyle, offsetStyle]}>
          {children(isSwiped)}
          {isSwiped && (
            <Pressable
              testID="swipe-cover"
              accessible={false}
              tabIndex={-1}
              onPress={close}
              style={StyleSheet.absoluteFill}
            />
          )}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

function SwipeActions({ onEdit, onDelete, onClose }) {
  const { t } = useTranslation();

  function selectAction(action) {
    onClose();
    action();
  }

  return (
    <View style={styles.actions}>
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
    </View>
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
  frame: { overflow: 'hidden' },
  actions: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: ACTIONS_WIDTH,
    flexDirection: 'row',
  },
  action: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
