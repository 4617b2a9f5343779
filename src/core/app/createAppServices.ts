import { createNanoEvents } from 'nanoevents';
import { AudioSessionService } from '../device/AudioSessionService';
import type { DeviceServices } from '../device/DeviceServices';
import { LifecycleService } from '../device/LifecycleService';
import { NetworkService } from '../device/NetworkService';
import { PermissionService } from '../device/PermissionService';
import { PowerService } from '../device/PowerService';
import type { AppEvents } from '../models/events';
import type { Platform } from '../platform/Platform';
import { PlanService } from '../profile/PlanService';
import { loadProfile } from '../profile/loadProfile';
import { DisposableGroup } from '../runtime/DisposableGroup';
import { openStorage } from '../storage/openStorage';
import { RoleService } from './RoleService';
import { SystemResources } from './SystemResources';

export interface AppServices extends Omit<DeviceServices, 'storage'> {
  plan: PlanService;
  roles: RoleService;
  systemResources: SystemResources;
  dispose(): void;
}

/** Opens storage and starts the stored role. Rejects, holding nothing, when storage fails. */
export async function createAppServices(platform: Platform): Promise<AppServices> {
  const disposables = new DisposableGroup();
  try {
    const device = await createDeviceServices(platform, disposables);
    const roles = disposables.addService(new RoleService(device));
    return {
      ...device,
      plan: disposables.addService(new PlanService(device)),
      roles,
      systemResources: disposables.addService(new SystemResources(device, roles)),
      dispose: () => disposables.dispose(),
    };
  } catch (error) {
    disposables.dispose();
    throw error;
  }
}

async function createDeviceServices(
  platform: Platform,
  disposables: DisposableGroup,
): Promise<DeviceServices> {
  const events: AppEvents = createNanoEvents();
  function reportWriteError(error: unknown): void {
    platform.logger.logError('writeStorage', error);
    events.emit('notice', { type: 'saveFailed' });
  }
  const storage = disposables.addService(await openStorage(platform, reportWriteError));
  const profile = await loadProfile(storage.profiles, platform.secretStore);

  const lifecycle = disposables.addService(new LifecycleService(platform.lifecycle));
  const network = disposables.addService(new NetworkService(platform, lifecycle));
  const power = disposables.addService(new PowerService(platform));
  const permissions = disposables.addService(new PermissionService(platform, storage.preferences, lifecycle));
  const audioSession = disposables.addService(new AudioSessionService(platform));
  // Each of these is read again later, so a failure here does not prevent the start.
  await Promise.all([network.refreshAddresses(), power.refreshStatus(), permissions.refreshStatuses()]).catch(
    (error: unknown) => platform.logger.logError('readDeviceState', error),
  );
  return { platform, events, storage, profile, lifecycle, network, power, permissions, audioSession };
}
