import { proxy } from 'valtio/vanilla';
import type { DeviceServices } from '../device/DeviceServices';
import type { Role } from '../models/role';
import { isLiveViewShowing } from '../parent/views/LiveViewService';
import { DisposableGroup } from '../runtime/DisposableGroup';
import { logRejection } from '../runtime/logRejection';
import type { RoleService } from './RoleService';

/** Holds the audio session, the Wi-Fi lock and the screen for exactly as long as the running role needs them. */
export class SystemResources {
  /** `activeRole` is the role that must keep running with the screen off: Baby, or a Parent that monitors. */
  readonly state = proxy<{ activeRole: Role | null }>({ activeRole: null });
  private readonly disposables = new DisposableGroup();
  private readonly roleDisposables = this.disposables.addService(new DisposableGroup());
  private isKeepingAwake = false;

  constructor(
    private readonly device: Pick<DeviceServices, 'platform' | 'audioSession'>,
    private readonly roles: RoleService,
  ) {
    this.disposables.addEffect([roles.state], () => this.followPhase());
  }

  dispose(): void {
    this.disposables.dispose();
    this.setActiveRole(null);
    this.setKeepAwake(false);
  }

  private followPhase(): void {
    const { phase } = this.roles.state;
    this.roleDisposables.dispose();
    if (phase.name !== 'parent') {
      this.setActiveRole(phase.name === 'baby' ? 'baby' : null);
      this.setKeepAwake(phase.name === 'baby');
      return;
    }
    const { monitoring, liveView } = phase.services;
    this.roleDisposables.addEffect([monitoring.state, liveView.state], () => {
      this.setActiveRole(monitoring.state.monitors.length > 0 ? 'parent' : null);
      this.setKeepAwake(isLiveViewShowing(liveView.state));
    });
  }

  private setActiveRole(role: Role | null): void {
    const { platform, audioSession } = this.device;
    if (role === this.state.activeRole) return;
    this.state.activeRole = role;
    audioSession.setRole(role);
    logRejection(platform.logger, 'setWifiLock', platform.localNetwork.setWifiLock(role !== null));
  }

  private setKeepAwake(isEnabled: boolean): void {
    const { display, logger } = this.device.platform;
    if (isEnabled === this.isKeepingAwake) return;
    this.isKeepingAwake = isEnabled;
    logRejection(logger, 'setKeepAwake', display.setKeepAwake(isEnabled));
  }
}
