import { listOptionalPermissions } from '../../../core/device/listOptionalPermissions';
import type { Role } from '../../../core/models/role';
import { useAppServices } from '../../contexts';
import { useStackNavigation } from '../../navigation/Stack';
import { useSaveRole } from './useSaveRole';

/** The returned function starts a role, through the Permissions Gate when there is something to ask. */
export function useChooseRole(): (role: Role) => void {
  const navigation = useStackNavigation();
  const { permissions, platform } = useAppServices();
  const saveRole = useSaveRole();

  return (role) => {
    if (!permissions.hasRequiredPermissions(role)) {
      if (saveRole(role)) navigation.navigate('Permissions', { role });
      return;
    }
    const hasOptionalPrompt = listOptionalPermissions(role, platform.systemSettings.operatingSystem).some(
      (name) => permissions.state.statuses[name] === 'undetermined',
    );
    // Saving would start the role at once, so the gate saves it after the optional prompts.
    if (hasOptionalPrompt) navigation.navigate('Permissions', { role });
    else saveRole(role);
  };
}
