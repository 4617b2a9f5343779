import type { PermissionName, Permissions, PermissionStatus } from '../../../src/core/platform/Permissions';
import type { FakeProcess } from '../FakeProcess';

export type PermissionStatuses = Record<PermissionName, PermissionStatus>;

export function createPermissionStatuses(status: PermissionStatus): PermissionStatuses {
  return { camera: status, microphone: status, localNetwork: status, notifications: status };
}

export class FakePermissions implements Permissions {
  readonly statuses: PermissionStatuses;
  /** The user's answer to each prompt. A pending promise keeps the prompt open. */
  readonly promptAnswers: Record<PermissionName, PermissionStatus | Promise<PermissionStatus>> =
    createPermissionStatuses('granted');
  readonly shownPrompts: PermissionName[] = [];

  constructor(
    private readonly process: FakeProcess,
    statuses: Partial<PermissionStatuses> = {},
  ) {
    this.statuses = { ...createPermissionStatuses('granted'), ...statuses };
  }

  getStatus(name: PermissionName): Promise<PermissionStatus> {
    return Promise.resolve(this.statuses[name]);
  }

  async request(name: PermissionName): Promise<PermissionStatus> {
    if (this.process.isAlive && this.statuses[name] === 'undetermined') {
      this.shownPrompts.push(name);
      this.statuses[name] = await this.promptAnswers[name];
    }
    return this.statuses[name];
  }
}
