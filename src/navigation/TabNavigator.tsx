import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { createStackNavigator } from '@react-navigation/stack';
import { Calendar } from '../screens/Calendar';
import { Checklist } from '../screens/Checklist';
import { Dashboard } from '../screens/Dashboard';
import { DayDetail } from '../screens/DayDetail';
import { Documents } from '../screens/Documents';
import { Insights } from '../screens/Insights';
import { Measurements } from '../screens/Measurements';
import { ReminderOffer } from '../screens/ReminderOffer';
import { Therapy } from '../screens/Therapy';
import { Weight } from '../screens/Weight';
import { FloatingTabBar } from './FloatingTabBar';
import { renderScreenLayout } from './renderScreenLayout';
import type { TabParams, TabScreenParams } from './routes';
import { TABS } from './tabs';
import { useReminderNavigation } from './useReminderNavigation';
import { useStackOptions } from './useStackOptions';

const Tab = createBottomTabNavigator<TabParams>();
const Stack = createStackNavigator<TabScreenParams>();

function TabStack({ firstScreen }: { firstScreen: keyof TabScreenParams }) {
  return (
    <Stack.Navigator
      initialRouteName={firstScreen}
      screenOptions={useStackOptions().card}
      screenLayout={renderScreenLayout}
    >
      <Stack.Screen name="Dashboard" component={Dashboard} />
      <Stack.Screen name="Calendar" component={Calendar} />
      <Stack.Screen name="Therapy" component={Therapy} />
      <Stack.Screen name="Documents" component={Documents} />
      <Stack.Screen name="Insights" component={Insights} />
      <Stack.Screen name="Checklist" component={Checklist} />
      <Stack.Screen name="Weight" component={Weight} />
      <Stack.Screen name="Measurements" component={Measurements} />
      <Stack.Screen name="DayDetail" component={DayDetail} />
    </Stack.Navigator>
  );
}

function renderTabBar(props: BottomTabBarProps) {
  return <FloatingTabBar {...props} />;
}

export function TabNavigator() {
  useReminderNavigation();
  return (
    <>
      <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
        {TABS.map(({ name, firstScreen }) => (
          <Tab.Screen key={name} name={name}>
            {() => <TabStack firstScreen={firstScreen} />}
          </Tab.Screen>
        ))}
      </Tab.Navigator>
      <ReminderOffer />
    </>
  );
}
