import { createStackNavigator } from '@react-navigation/stack';
import { Welcome } from '../screens/Welcome';
import type { SetupScreenParams } from './routes';
import { useStackOptions } from './useStackOptions';

const Stack = createStackNavigator<SetupScreenParams>();

export function SetupNavigator() {
  return (
    <Stack.Navigator screenOptions={useStackOptions().card}>
      <Stack.Screen name="Welcome" component={Welcome} />
    </Stack.Navigator>
  );
}
