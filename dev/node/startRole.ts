import { setImmediate } from 'node:timers/promises';
import type { AppServices } from '../../src/core/app/createAppServices';
import type { RolePhase } from '../../src/core/app/RoleService';
import { nameSchema } from '../../src/core/models/name';
import type { Role } from '../../src/core/models/role';

export async function startRole(app: AppServices, role: Role, name: string): Promise<RolePhase> {
  if (!nameSchema.safeParse(name).success) throw new Error(`name "${name}" must have 1 to 30 characters`);
  app.profile.setRole(role, name);
  // The role starts after valtio has delivered the profile change.
  await setImmediate();
  return app.roles.state.phase;
}
