import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { renderScreenLayout } from './browserScreens.js';
import { TabBar } from './TabBar.js';
import { HomeScreen } from '../screens/lists/HomeScreen.js';
import { RestockScreen } from '../screens/restock/RestockScreen.js';
import { SettingsScreen } from '../screens/settings/SettingsScreen.js';
import { SpendingScreen } from '../screens/spending/SpendingScreen.js';

const Tab = createBottomTabNavigator();

export function TabNavigator() {
  return (
    <Tab.Navigator
      screenLayout={renderScreenLayout}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="Lists" component={HomeScreen} />
      <Tab.Screen name="Restock" getComponent={() => RestockScreen} />
      <Tab.Screen name="Spending" getComponent={() => SpendingScreen} />
      <Tab.Screen name="Settings" getComponent={() => SettingsScreen} />
    </Tab.Navigator>
  );
}
