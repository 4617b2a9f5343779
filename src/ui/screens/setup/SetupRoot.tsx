import type { ReactElement } from 'react';
import { useSnapshot } from 'valtio';
import { useAppServices } from '../../contexts';
import { NavigationRoot } from '../../navigation/NavigationRoot';
import { Stack } from '../../navigation/Stack';
import { useScreenOptions } from '../../navigation/useScreenOptions';
import { PermissionsScreen } from './PermissionsScreen';
import { RoleChoiceScreen } from './RoleChoiceScreen';

export function SetupRoot(): ReactElement {
  const screenOptions = useScreenOptions();
  const { role } = useSnapshot(useAppServices().profile.state);
  const gateRoutes = role ? [{ name: 'Permissions', params: { role } }] : [];
  return (
    <NavigationRoot initialState={{ routes: [{ name: 'RoleChoice' }, ...gateRoutes] }}>
      <Stack.Navigator screenOptions={screenOptions}>
        <Stack.Screen name="RoleChoice" component={RoleChoiceScreen} />
        <Stack.Screen name="Permissions" component={PermissionsScreen} />
      </Stack.Navigator>
    </NavigationRoot>
  );
}
