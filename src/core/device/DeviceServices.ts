import type { AppEvents } from '../models/events';
import type { Platform } from '../platform/Platform';
import type { ProfileService } from '../profile/ProfileService';
import type { Storage } from '../storage/openStorage';
import type { AudioSessionService } from './AudioSessionService';
import type { LifecycleService } from './LifecycleService';
import type { NetworkService } from './NetworkService';
import type { PermissionService } from './PermissionService';
import type { PowerService } from './PowerService';

/** The services that outlive a role, and that both roles are built on. */
export interface DeviceServices {
  platform: Platform;
  events: AppEvents;
  storage: Storage;
  profile: ProfileService;
  lifecycle: LifecycleService;
  network: NetworkService;
  power: PowerService;
  permissions: PermissionService;
  audioSession: AudioSessionService;
}
