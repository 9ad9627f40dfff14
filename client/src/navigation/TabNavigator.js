import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { renderScreenLayout } from './browserScreens.js';
import { DeferredScreen } from './DeferredScreen.js';
import { TabBar } from './TabBar.js';
import { HomeScreen } from '../screens/lists/HomeScreen.js';

const Tab = createBottomTabNavigator();

export function TabNavigator() {
  return (
    <Tab.Navigator
      screenLayout={renderScreenLayout}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="Lists" component={HomeScreen} />
      <Tab.Screen name="Restock" component={DeferredScreen} />
      <Tab.Screen name="Spending" component={DeferredScreen} />
      <Tab.Screen name="Settings" component={DeferredScreen} />
    </Tab.Navigator>
  );
}
