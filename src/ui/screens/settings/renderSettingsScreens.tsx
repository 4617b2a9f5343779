import type { ReactElement } from 'react';
import type { Role } from '../../../core/models/role';
import { Stack } from '../../navigation/Stack';
import { PermissionsScreen } from '../setup/PermissionsScreen';
import { ConnectionHelpScreen } from './connection/ConnectionHelpScreen';
import { LanguageScreen } from './LanguageScreen';
import { NightCheckScreen } from './nightCheck/NightCheckScreen';
import { PairedParentsScreen } from './parents/PairedParentsScreen';
import { PrivacyScreen } from './PrivacyScreen';
import { BabyRoleChangeScreen, ParentRoleChangeScreen } from './RoleChangeScreen';
import { SettingsScreen } from './SettingsScreen';
import { SoundAlertsScreen } from './SoundAlertsScreen';

/** A navigator accepts only screens and groups as children, so this is a function and not a component. */
export function renderSettingsScreens(role: Role): ReactElement {
  return (
    <Stack.Group>
      <Stack.Screen name="Settings">{() => <SettingsScreen deviceRole={role} />}</Stack.Screen>
      <Stack.Screen
        name="RoleChoice"
        component={role === 'baby' ? BabyRoleChangeScreen : ParentRoleChangeScreen}
      />
      <Stack.Screen name="Permissions" component={PermissionsScreen} />
      <Stack.Screen name="Language" component={LanguageScreen} />
      <Stack.Screen name="NightCheck">{() => <NightCheckScreen deviceRole={role} />}</Stack.Screen>
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen name="ConnectionHelp">{() => <ConnectionHelpScreen deviceRole={role} />}</Stack.Screen>
      {role === 'baby' ? (
        <Stack.Screen name="PairedParents" component={PairedParentsScreen} />
      ) : (
        <Stack.Screen name="SoundAlerts" component={SoundAlertsScreen} />
      )}
    </Stack.Group>
  );
}
