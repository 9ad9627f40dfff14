import { BottomTabBarHeightCallbackContext } from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import { memo, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { SHADOWS, SIZES, SPACING } from '../constants/theme.js';
import { useSheet } from '../hooks/common/sheets/useSheet.js';
import { useColors } from '../hooks/common/useColors.js';
import { Icon } from '../components/common/Icon.js';
import { IconButton } from '../components/common/controls/IconButton.js';
import { Text } from '../components/common/Text.js';
import { Touchable } from '../components/common/controls/Touchable.js';
import { createDeferredComponent } from '../components/common/createDeferredComponent.js';

const CreateListSheet = createDeferredComponent('CreateListSheet');

const TAB_ICONS = {
  Lists: 'albums',
  Restock: 'bulb',
  Spending: 'stats-chart',
  Settings: 'settings',
};

/**
 * Renders at every navigation, so its parts are memoized.
 * Not Paper's BottomNavigation, which has no position for the centre button.
 */
export function TabBar({ state, navigation, insets }) {
  const colors = useColors();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);

  const tabs = state.routes.map(({ key, name }, index) => (
    <Tab key={key} name={name} isSelected={index === state.index} onSelect={navigation.navigate} />
  ));
  const centerIndex = tabs.length / 2;

  return (
    <View
      role="navigation"
      onLayout={({ nativeEvent }) => reportHeight(nativeEvent.layout.height)}
      style={[
        styles.bar,
        { borderColor: colors.divider, paddingBottom: Math.max(insets.bottom, SPACING.sm) },
      ]}
    >
      <BarBackground />
      {tabs.slice(0, centerIndex)}
      <CreateButton />
      {tabs.slice(centerIndex)}
    </View>
  );
}

const BarBackground = memo(function BarBackground() {
  const { colors, dark } = useTheme();
  return (
    <>
      <BlurView intensity={80} tint={dark ? 'dark' : 'light'} style={StyleSheet.absoluteFill} />
      <View style={[StyleSheet.absoluteFill, styles.tint, { backgroundColor: colors.surface }]} />
    </>
  );
});

const CreateButton = memo(function CreateButton() {
  const { t } = useTranslation();
  const createSheet = useSheet();
  return (
    <View style={styles.tab}>
      <IconButton
        icon="add"
        label={t('tabs.create')}
        color="onPrimary"
        background="primary"
        size={56}
        iconSize={30}
        onPress={() => createSheet.open()}
        style={SHADOWS.floating}
      />
      <CreateListSheet isOpen={createSheet.isOpen} onClose={createSheet.close} />
    </View>
  );
});

const Tab = memo(function Tab({ name, isSelected, onSelect }) {
  const { t } = useTranslation();
  const label = t(`tabs.${name}`);
  const color = isSelected ? 'primary' : 'textSecondary';
  return (
    <Touchable
      aria-label={label}
      accessibilityState={{ selected: isSelected }}
      aria-current={isSelected && 'page'}
      onPress={() => onSelect(name)}
      style={styles.tab}
    >
      <Icon
        name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
        size={24}
        color={color}
      />
      <Text variant="tab" color={color} numberOfLines={1}>
        {label}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    paddingTop: SPACING.sm,
    borderTopWidth: 1,
  },
  tint: { opacity: 0.9 },
  tab: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
});
