import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { usePendingCapture } from '../../components/scan/hooks/usePendingCapture';
import { ScheduleEffects } from '../../components/schedule/ScheduleEffects';
import { AssistantScreen } from '../screens/AssistantScreen';
import { HomeScreen } from '../screens/HomeScreen';
import { ScheduleScreen } from '../screens/ScheduleScreen';
import { WateringScreen } from '../screens/WateringScreen';
import { FloatingTabBar } from './FloatingTabBar';

const Tabs = createBottomTabNavigator();

export function MainTabs() {
  usePendingCapture();

  return (
    <>
      <Tabs.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <FloatingTabBar {...props} />}
      >
        <Tabs.Screen name="Home" component={HomeScreen} />
        <Tabs.Screen name="Schedule" component={ScheduleScreen} />
        <Tabs.Screen name="Watering" component={WateringScreen} />
        <Tabs.Screen name="Assistant" component={AssistantScreen} />
      </Tabs.Navigator>
      <ScheduleEffects />
    </>
  );
}
