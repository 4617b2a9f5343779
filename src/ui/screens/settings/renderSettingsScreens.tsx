import type { ReactElement } from 'react';
import type { Role } from '../../../core/models/role';
import { Stack } from '../../navigation/Stack';
import { PermissionsScreen } from '../setup/PermissionsScreen';

export function renderSettingsScreens(role: Role): ReactElement {
  return (
    <Stack.Group navigationKey={role}>
      <Stack.Screen name="Permissions" component={PermissionsScreen} />
    </Stack.Group>
  );
}
