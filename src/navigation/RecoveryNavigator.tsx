import { createStackNavigator } from '@react-navigation/stack';
import { Recovery } from '../screens/Recovery';
import { Restore } from '../screens/Restore';
import type { RecoveryScreenParams } from './routes';
import { useStackOptions } from './useStackOptions';

const Stack = createStackNavigator<RecoveryScreenParams>();

export function RecoveryNavigator() {
  return (
    <Stack.Navigator screenOptions={useStackOptions().card}>
      <Stack.Screen name="Recovery" component={Recovery} />
      <Stack.Screen name="Restore" component={Restore} />
    </Stack.Navigator>
  );
}
