import { PortalProvider } from '@gorhom/portal';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Reminders } from '../components/tasks/Reminders.js';
import { LIBRARY_THEMES } from '../constants/libraryThemes.js';
import { useIsMotionReduced } from '../hooks/common/useIsMotionReduced.js';
import { absorbSecondTap } from '../store/useDoubleTapStore.js';
import { useSheetStore } from '../store/useSheetStore.js';
import { renderScreenLayout, SCREEN_PRESENTATION } from './browserScreens.js';
import { DeferredScreen } from './DeferredScreen.js';
import { LINKING } from './linking.js';
import { TabNavigator } from './TabNavigator.js';

const Stack = createNativeStackNavigator();

/** Inert under a sheet. It is its own component, so that a sheet does not render the navigator. */
function MainContent({ children }) {
  const hasOpenSheet = useSheetStore(({ sheetIds }) => sheetIds.length > 0);
  return (
    <View
      role="main"
      aria-hidden={hasOpenSheet}
      inert={hasOpenSheet}
      collapsable={false}
      style={styles.screens}
    >
      {children}
    </View>
  );
}

export function RootNavigator() {
  const { t } = useTranslation();
  const theme = LIBRARY_THEMES[useTheme().dark ? 'dark' : 'light'].navigation;
  const isMotionReduced = useIsMotionReduced();
  const [isReady, setIsReady] = useState(false);

  // Modals are cards that slide up: a native iOS modal would cover the sheets that it opens.
  const modalOptions = {
    animation: isMotionReduced ? 'none' : 'slide_from_bottom',
    gestureEnabled: false,
  };

  return (
    <NavigationContainer
      theme={theme}
      linking={LINKING}
      documentTitle={{ formatter: () => t('appName') }}
      onReady={() => setIsReady(true)}
    >
      {isReady && <Reminders />}
      <PortalProvider>
        <MainContent>
          <Stack.Navigator
            screenListeners={{ focus: absorbSecondTap }}
            screenLayout={renderScreenLayout}
            screenOptions={{
              headerShown: false,
              presentation: SCREEN_PRESENTATION,
              animation: isMotionReduced ? 'none' : 'default',
            }}
          >
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="ListDetail" component={DeferredScreen} />
            <Stack.Screen name="Account" component={DeferredScreen} />
            <Stack.Screen name="AisleOrder" component={DeferredScreen} />
            <Stack.Screen name="Backup" component={DeferredScreen} />
            <Stack.Screen name="Categories" component={DeferredScreen} />
            <Stack.Screen name="Receipt" component={DeferredScreen} />
            <Stack.Screen name="DeleteAccount" component={DeferredScreen} />
            <Stack.Screen name="ReorderLists" component={DeferredScreen} />
            <Stack.Screen name="Sections" component={DeferredScreen} />
            <Stack.Screen name="ReorderTasks" component={DeferredScreen} />
            <Stack.Screen name="Review" component={DeferredScreen} />
            <Stack.Screen name="SignIn" component={DeferredScreen} />
            <Stack.Group screenOptions={modalOptions}>
              <Stack.Screen name="ListEditor" component={DeferredScreen} />
              <Stack.Screen name="Templates" component={DeferredScreen} />
              <Stack.Screen name="JoinList" component={DeferredScreen} />
              <Stack.Screen name="VoiceAdd" component={DeferredScreen} />
              <Stack.Screen name="ImportText" component={DeferredScreen} />
              <Stack.Screen name="ScanPhoto" component={DeferredScreen} />
              <Stack.Screen name="ScanReceipt" component={DeferredScreen} />
              <Stack.Screen name="Trip" component={DeferredScreen} />
              <Stack.Screen name="Paywall" component={DeferredScreen} />
            </Stack.Group>
          </Stack.Navigator>
        </MainContent>
      </PortalProvider>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
