import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { renderScreenLayout } from './browserScreens.js';
import { DeferredScreen } from './DeferredScreen.js';
import { TabBar } from './TabBar.js';
import { TabPreloader } from './TabPreloader.js';
import { HomeScreen } from '../screens/lists/HomeScreen.js';

// Long enough for one tab to finish rendering before the next starts.
const PRELOAD_INTERVAL_MS = 500;

const Tab = createBottomTabNavigator();

function renderTabBar(props) {
  return (
    <>
      <TabBar {...props} />
      <TabPreloader navigation={props.navigation} name="Restock" delayMs={0} />
      <TabPreloader navigation={props.navigation} name="Spending" delayMs={PRELOAD_INTERVAL_MS} />
    </>
  );
}

export function TabNavigator() {
  return (
    <Tab.Navigator
      screenLayout={renderScreenLayout}
      screenOptions={{ headerShown: false }}
      tabBar={renderTabBar}
    >
      <Tab.Screen name="Lists" component={HomeScreen} />
      <Tab.Screen name="Restock" component={DeferredScreen} />
      <Tab.Screen name="Spending" component={DeferredScreen} />
      <Tab.Screen name="Settings" component={DeferredScreen} />
    </Tab.Navigator>
  );
}
