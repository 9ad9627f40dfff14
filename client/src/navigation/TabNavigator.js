import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { TabBar } from '../components/navigation/TabBar.js';
import { HomeScreen } from '../screens/HomeScreen.js';
import { RestockScreen } from '../screens/RestockScreen.js';
import { SettingsScreen } from '../screens/SettingsScreen.js';
import { SpendingScreen } from '../screens/SpendingScreen.js';

const Tab = createBottomTabNavigator();

export function TabNavigator() {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Lists" component={HomeScreen} />
      <Tab.Screen name="Restock" component={RestockScreen} />
      <Tab.Screen name="Spending" component={SpendingScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
