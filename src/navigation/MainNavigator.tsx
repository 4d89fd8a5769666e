import { createStackNavigator } from '@react-navigation/stack';
import { useIsPremium } from '../hooks';
import { Backup } from '../screens/Backup';
import { BodyMap } from '../screens/BodyMap';
import { DocumentEditor } from '../screens/DocumentEditor';
import { DocumentViewer } from '../screens/DocumentViewer';
import { EarlyWarnings } from '../screens/EarlyWarnings';
import { Gaps } from '../screens/Gaps';
import { MeasurementEditor } from '../screens/MeasurementEditor';
import { MonthReview } from '../screens/MonthReview';
import { Paywall } from '../screens/Paywall';
import { PhotoComparison } from '../screens/PhotoComparison';
import { PhotoEditor } from '../screens/PhotoEditor';
import { Photos } from '../screens/Photos';
import { PrescriptionEditor } from '../screens/PrescriptionEditor';
import { Prescriptions } from '../screens/Prescriptions';
import { ProfileEditor } from '../screens/ProfileEditor';
import { QuickLog } from '../screens/QuickLog';
import { Report } from '../screens/Report';
import { Restore } from '../screens/Restore';
import { SessionEditor } from '../screens/SessionEditor';
import { Settings } from '../screens/Settings';
import { TriggerRadar } from '../screens/TriggerRadar';
import { WeightEditor } from '../screens/WeightEditor';
import { renderScreenLayout } from './renderScreenLayout';
import type { MainScreenParams } from './routes';
import { TabNavigator } from './TabNavigator';
import { useStackOptions } from './useStackOptions';

const Stack = createStackNavigator<MainScreenParams>();

export function MainNavigator() {
  const options = useStackOptions();
  const isPremium = useIsPremium();
  return (
    <Stack.Navigator screenOptions={options.card} screenLayout={renderScreenLayout}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Settings" component={Settings} />
      <Stack.Screen name="ProfileEditor" component={ProfileEditor} />
      <Stack.Screen name="DocumentViewer" component={DocumentViewer} />
      <Stack.Screen name="Photos" component={Photos} />
      <Stack.Screen name="Backup" component={Backup} />
      <Stack.Screen name="Restore" component={Restore} />
      {/* A changed key closes these screens, so a refund ends access to one that is open. */}
      <Stack.Group navigationKey={isPremium ? 'premium' : 'free'}>
        <Stack.Screen name="Report" component={Report} />
        <Stack.Screen name="EarlyWarnings" component={EarlyWarnings} />
        <Stack.Screen name="BodyMap" component={BodyMap} />
        <Stack.Screen name="TriggerRadar" component={TriggerRadar} />
        <Stack.Screen name="Gaps" component={Gaps} />
        <Stack.Screen name="Prescriptions" component={Prescriptions} />
        <Stack.Screen name="PhotoComparison" component={PhotoComparison} />
        <Stack.Screen name="MonthReview" component={MonthReview} />
      </Stack.Group>
      <Stack.Group screenOptions={options.modal}>
        <Stack.Screen name="Paywall" component={Paywall} />
        <Stack.Screen name="QuickLog" component={QuickLog} />
      </Stack.Group>
      <Stack.Group screenOptions={options.sheet}>
        <Stack.Screen name="DocumentEditor" component={DocumentEditor} />
        <Stack.Screen name="PhotoEditor" component={PhotoEditor} />
        <Stack.Screen name="WeightEditor" component={WeightEditor} />
        <Stack.Screen name="MeasurementEditor" component={MeasurementEditor} />
        <Stack.Screen name="SessionEditor" component={SessionEditor} />
        <Stack.Screen name="PrescriptionEditor" component={PrescriptionEditor} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
