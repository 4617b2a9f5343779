import { useState } from 'react';
import { useSnapshot } from 'valtio';
import { listOptionalPermissions } from '../../../core/device/listOptionalPermissions';
import { REQUIRED_PERMISSIONS } from '../../../core/device/PermissionService';
import type { Role } from '../../../core/models/role';
import type { PermissionName, PermissionStatus } from '../../../core/platform/Permissions';
import { useAppServices } from '../../contexts';
import { useSaveRole } from './useSaveRole';

export interface GateItem {
  name: PermissionName;
  isRequired: boolean;
  status: PermissionStatus | 'pending';
}

interface PermissionGate {
  /** In the order of their prompts. */
  items: GateItem[];
  isRequesting: boolean;
  /** A required permission was refused. */
  isBlocked: boolean;
  /** The system would still show a prompt for a required permission. */
  canPrompt: boolean;
  requestPermissions: () => Promise<void>;
}

export function usePermissionGate(role: Role): PermissionGate {
  const { permissions, platform } = useAppServices();
  const { statuses, pendingName } = useSnapshot(permissions.state);
  const saveRole = useSaveRole();
  const [phase, setPhase] = useState<'idle' | 'requesting' | 'answered'>('idle');
  const requiredNames = REQUIRED_PERMISSIONS[role];
  const optionalNames = listOptionalPermissions(role, platform.systemSettings.operatingSystem);

  function getItemStatus(name: PermissionName): GateItem['status'] {
    if (statuses[name] !== 'undetermined') return statuses[name];
    if (name === pendingName) return 'pending';
    // After a first refusal Android can prompt again, so the status stays `undetermined`.
    return phase === 'answered' ? 'denied' : 'undetermined';
  }

  async function requestPermissions(): Promise<void> {
    setPhase('requesting');
    // The role starts as soon as its required permissions are granted, so the optional ones come first.
    for (const name of optionalNames) await permissions.request(name);
    if (saveRole(role)) await permissions.requestRequiredPermissions(role);
    if (!permissions.hasRequiredPermissions(role)) platform.haptics.playFeedback('error');
    setPhase('answered');
  }

  return {
    items: [...optionalNames, ...requiredNames].map((name) => ({
      name,
      isRequired: requiredNames.includes(name),
      status: getItemStatus(name),
    })),
    isRequesting: phase === 'requesting',
    isBlocked: requiredNames.some((name) => getItemStatus(name) === 'denied'),
    canPrompt: requiredNames.some((name) => statuses[name] === 'undetermined'),
    requestPermissions,
  };
}
