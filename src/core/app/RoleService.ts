import { proxy, ref } from 'valtio/vanilla';
import { createBabyServices, type BabyServices } from '../baby/createBabyServices';
import type { DeviceServices } from '../device/DeviceServices';
import type { Role } from '../models/role';
import { createParentServices, type ParentServices } from '../parent/createParentServices';
import { DisposableGroup } from '../runtime/DisposableGroup';
import type { Ref } from '../runtime/Ref';

export type RolePhase =
  | { name: 'roleChoice' }
  | { name: 'permissions'; role: Role }
  | { name: 'baby'; services: BabyServices }
  | { name: 'parent'; services: ParentServices };

/**
 * Runs the profile's role once its permissions are granted. A running role is never stopped for a permission:
 * the system ends the app when it revokes one, and the iOS local network check can report a false refusal.
 */
export class RoleService {
  readonly state = proxy<{ phase: Ref<RolePhase> }>({ phase: ref<RolePhase>({ name: 'roleChoice' }) });
  private readonly disposables = new DisposableGroup();

  constructor(private readonly device: DeviceServices) {
    this.disposables.addEffect([device.profile.state, device.permissions.state], () => this.updatePhase());
  }

  dispose(): void {
    this.disposables.dispose();
    this.disposeRoleServices();
  }

  private updatePhase(): void {
    const { role } = this.device.profile.state;
    const { phase } = this.state;
    if (role === null || role === phase.name) return;
    if (phase.name === 'parent') {
      phase.services.stopAllMonitoring();
      phase.services.liveView.unlock();
    }
    this.disposeRoleServices();
    this.state.phase = ref(this.createPhase(role));
  }

  private createPhase(role: Role): RolePhase {
    if (!this.device.permissions.hasRequiredPermissions(role)) return { name: 'permissions', role };
    if (role === 'baby') return { name: 'baby', services: createBabyServices(this.device) };
    return { name: 'parent', services: createParentServices(this.device) };
  }

  private disposeRoleServices(): void {
    const { phase } = this.state;
    if (phase.name === 'baby' || phase.name === 'parent') phase.services.dispose();
  }
}
