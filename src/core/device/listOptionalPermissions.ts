import type { Role } from '../models/role';
import type { PermissionName } from '../platform/Permissions';
import type { SystemSettings } from '../platform/SystemSettings';

/** Lists the permissions that setup asks for with a reason, and that never block `role`. */
export function listOptionalPermissions(
  role: Role,
  operatingSystem: SystemSettings['operatingSystem'],
): PermissionName[] {
  if (role === 'baby') return [];
  // WebRTC on iOS opens the microphone even to receive, which would prompt unexplained at the first stream.
  return operatingSystem === 'ios' ? ['notifications', 'microphone'] : ['notifications'];
}
