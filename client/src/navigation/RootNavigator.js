import { PortalProvider } from '@gorhom/portal';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';
import { Reminders } from '../components/tasks/Reminders.js';
import { LIBRARY_THEMES } from '../constants/libraryThemes.js';
import { AccountScreen } from '../screens/account/AccountScreen.js';
import { AisleOrderScreen } from '../screens/categories/AisleOrderScreen.js';
import { BackupScreen } from '../screens/backup/BackupScreen.js';
import { CategoriesScreen } from '../screens/categories/CategoriesScreen.js';
import { DeleteAccountScreen } from '../screens/account/DeleteAccountScreen.js';
import { ImportTextScreen } from '../screens/ai/ImportTextScreen.js';
import { JoinListScreen } from '../screens/sharing/JoinListScreen.js';
import { ListDetailScreen } from '../screens/lists/ListDetailScreen.js';
import { ListEditorScreen } from '../screens/lists/ListEditorScreen.js';
import { PaywallScreen } from '../screens/account/PaywallScreen.js';
import { ReceiptScreen } from '../screens/receipts/ReceiptScreen.js';
import { ReorderListsScreen } from '../screens/lists/ReorderListsScreen.js';
import { ReorderTasksScreen } from '../screens/tasks/ReorderTasksScreen.js';
import { ReviewScreen } from '../screens/ai/ReviewScreen.js';
import { ScanPhotoScreen } from '../screens/ai/ScanPhotoScreen.js';
import { ScanReceiptScreen } from '../screens/receipts/ScanReceiptScreen.js';
import { SignInScreen } from '../screens/account/SignInScreen.js';
import { SectionsScreen } from '../screens/sections/SectionsScreen.js';
import { TripScreen } from '../screens/trips/TripScreen.js';
import { TemplatesScreen } from '../screens/templates/TemplatesScreen.js';
import { VoiceAddScreen } from '../screens/ai/VoiceAddScreen.js';
import { absorbSecondTap } from '../store/useDoubleTapStore.js';
import { useSheetStore } from '../store/useSheetStore.js';
import { renderScreenLayout, SCREEN_PRESENTATION } from './browserScreens.js';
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

/** With `getComponent` and Metro's inline requires, a screen's modules run when it first opens. */
export function RootNavigator() {
  const { t } = useTranslation();
  const theme = LIBRARY_THEMES[useTheme().dark ? 'dark' : 'light'].navigation;
  const isMotionReduced = useReducedMotion();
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
            <Stack.Screen name="ListDetail" getComponent={() => ListDetailScreen} />
            <Stack.Screen name="Account" getComponent={() => AccountScreen} />
            <Stack.Screen name="AisleOrder" getComponent={() => AisleOrderScreen} />
            <Stack.Screen name="Backup" getComponent={() => BackupScreen} />
            <Stack.Screen name="Categories" getComponent={() => CategoriesScreen} />
            <Stack.Screen name="Receipt" getComponent={() => ReceiptScreen} />
            <Stack.Screen name="DeleteAccount" getComponent={() => DeleteAccountScreen} />
            <Stack.Screen name="ReorderLists" getComponent={() => ReorderListsScreen} />
            <Stack.Screen name="Sections" getComponent={() => SectionsScreen} />
            <Stack.Screen name="ReorderTasks" getComponent={() => ReorderTasksScreen} />
            <Stack.Screen name="Review" getComponent={() => ReviewScreen} />
            <Stack.Screen name="SignIn" getComponent={() => SignInScreen} />
            <Stack.Group screenOptions={modalOptions}>
              <Stack.Screen name="ListEditor" getComponent={() => ListEditorScreen} />
              <Stack.Screen name="Templates" getComponent={() => TemplatesScreen} />
              <Stack.Screen name="JoinList" getComponent={() => JoinListScreen} />
              <Stack.Screen name="VoiceAdd" getComponent={() => VoiceAddScreen} />
              <Stack.Screen name="ImportText" getComponent={() => ImportTextScreen} />
              <Stack.Screen name="ScanPhoto" getComponent={() => ScanPhotoScreen} />
              <Stack.Screen name="ScanReceipt" getComponent={() => ScanReceiptScreen} />
              <Stack.Screen name="Trip" getComponent={() => TripScreen} />
              <Stack.Screen name="Paywall" getComponent={() => PaywallScreen} />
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
