import { createStackNavigator } from '@react-navigation/stack';
import { ProfileSetup } from '../screens/ProfileSetup';
import { Welcome } from '../screens/Welcome';
import { Restore } from '../screens/Restore';
import type { SetupScreenParams } from './routes';
import { useStackOptions } from './useStackOptions';

const Stack = createStackNavigator<SetupScreenParams>();

export function SetupNavigator() {
  return (
    <Stack.Navigator screenOptions={useStackOptions().card}>
      <Stack.Screen name="Welcome" component={Welcome} />
      <Stack.Screen name="ProfileSetup" component={ProfileSetup} />
      <Stack.Screen name="Restore" component={Restore} />
    </Stack.Navigator>
  );
}
