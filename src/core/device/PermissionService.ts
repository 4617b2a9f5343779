import { proxy } from 'valtio/vanilla';
import type { Role } from '../models/role';
import type { PermissionName, PermissionStatus } from '../platform/Permissions';
import type { Platform } from '../platform/Platform';
import type { Unsubscribe } from '../platform/Unsubscribe';
import { logRejection } from '../runtime/logRejection';
import { SerialQueue } from '../runtime/SerialQueue';
import type { Preferences } from '../storage/Preferences';
import type { LifecycleService } from './LifecycleService';

/** The permissions without which a role cannot start, in the order of their prompts. */
export const REQUIRED_PERMISSIONS: Record<Role, readonly PermissionName[]> = {
  baby: ['camera', 'microphone', 'localNetwork'],
  parent: ['localNetwork'],
};

const PERMISSION_NAMES: readonly PermissionName[] = ['camera', 'microphone', 'localNetwork', 'notifications'];

interface PermissionState {
  statuses: Record<PermissionName, PermissionStatus>;
  /** The permission whose request is in progress. */
  pendingName: PermissionName | null;
}

export class PermissionService {
  readonly state = proxy<PermissionState>({
    statuses: {
      camera: 'undetermined',
      microphone: 'undetermined',
      localNetwork: 'undetermined',
      notifications: 'undetermined',
    },
    pendingName: null,
  });
  readonly dispose: Unsubscribe;
  private readonly requestQueue = new SerialQueue();

  constructor(
    private readonly platform: Pick<Platform, 'permissions' | 'logger'>,
    private readonly preferences: Preferences,
    lifecycle: LifecycleService,
  ) {
    this.dispose = lifecycle.onForeground(() =>
      logRejection(platform.logger, 'refreshPermissions', this.refreshStatuses()),
    );
  }

  hasRequiredPermissions(role: Role): boolean {
    return REQUIRED_PERMISSIONS[role].every((name) => this.state.statuses[name] === 'granted');
  }

  /** Reads every status without a prompt, as after a visit to the system settings. */
  async refreshStatuses(): Promise<void> {
    await Promise.all(PERMISSION_NAMES.map((name) => this.refreshStatus(name)));
  }

  async requestRequiredPermissions(role: Role): Promise<void> {
    for (const name of REQUIRED_PERMISSIONS[role]) {
      if (this.state.statuses[name] !== 'granted') await this.request(name);
    }
  }

  /** Never rejects: a failed request leaves the status as it was. */
  request(name: PermissionName): Promise<PermissionStatus> {
    return this.requestQueue.enqueue(async () => {
      this.state.pendingName = name;
      try {
        const status = await this.platform.permissions.request(name);
        this.state.statuses[name] = status;
        if (name === 'localNetwork') this.preferences.set('localNetworkPermission', status);
      } catch (error) {
        this.platform.logger.logError(`requestPermission ${name}`, error);
      }
      this.state.pendingName = null;
      return this.state.statuses[name];
    });
  }

  private async refreshStatus(name: PermissionName): Promise<void> {
    const status = await this.platform.permissions.getStatus(name);
    if (name !== 'localNetwork' || status !== 'undetermined') {
      this.state.statuses[name] = status;
      return;
    }
    // iOS answers only a request, which can take seconds. After a refusal, a request shows no prompt.
    this.state.statuses.localNetwork = this.preferences.get('localNetworkPermission');
    if (this.state.statuses.localNetwork === 'denied') void this.request('localNetwork');
  }
}
