import { proxy, subscribe } from 'valtio/vanilla';
import { isVolumeLow } from '../models/audioOutput';
import type { Role } from '../models/role';
import type { AudioOutput } from '../platform/AudioSession';
import { DisposableGroup } from '../runtime/DisposableGroup';
import { logRejection } from '../runtime/logRejection';
import type { DeviceServices } from './DeviceServices';

export type NightCheckItemName =
  | 'charging'
  | 'volume'
  | 'alarmVolume'
  | 'notifications'
  | 'exactAlarms'
  | 'batteryOptimization'
  | 'silentSwitch';

export interface NightCheckItem {
  name: NightCheckItemName;
  /** `manual` marks an item that the app cannot detect. */
  result: 'passed' | 'failed' | 'manual';
}

type Dependencies = Pick<DeviceServices, 'platform' | 'storage' | 'lifecycle' | 'power' | 'permissions'>;

/** A Parent Device is also checked for how it plays sound. */
type CheckedRole = { role: 'baby' } | { role: 'parent'; outputState: { output: AudioOutput | null } };

/** Lists the conditions of this device that could interrupt monitoring or silence an alarm. */
export class NightCheck {
  readonly state: { items: NightCheckItem[]; hasBeenSeen: boolean };
  private readonly disposables = new DisposableGroup();
  private systemFacts = { canScheduleExactAlarms: true, isBatteryOptimizationEnabled: false };

  constructor(
    private readonly dependencies: Dependencies,
    private readonly checked: CheckedRole,
  ) {
    const { platform, lifecycle, power, permissions } = dependencies;
    this.state = proxy({ items: this.listItems(), hasBeenSeen: this.getSeenRoles().includes(checked.role) });
    const updateItems = (): void => this.updateItems();
    const requestRefresh = (): void =>
      logRejection(platform.logger, 'readSystemSettings', this.readSystemFacts());
    this.disposables.add(
      subscribe(power.state, updateItems),
      subscribe(permissions.state, updateItems),
      lifecycle.onForeground(requestRefresh),
    );
    if (checked.role === 'parent') this.disposables.add(subscribe(checked.outputState, updateItems));
    requestRefresh();
  }

  /** Ends the offer that follows the first pairing. */
  markAsSeen(): void {
    if (this.state.hasBeenSeen) return;
    this.state.hasBeenSeen = true;
    this.dependencies.storage.preferences.set('nightCheckSeenRoles', [
      ...this.getSeenRoles(),
      this.checked.role,
    ]);
  }

  dispose(): void {
    this.disposables.dispose();
  }

  private getSeenRoles(): readonly Role[] {
    return this.dependencies.storage.preferences.get('nightCheckSeenRoles');
  }

  private async readSystemFacts(): Promise<void> {
    const { systemSettings } = this.dependencies.platform;
    this.systemFacts = {
      canScheduleExactAlarms: await systemSettings.canScheduleExactAlarms(),
      isBatteryOptimizationEnabled: await systemSettings.isBatteryOptimizationEnabled(),
    };
    this.updateItems();
  }

  private updateItems(): void {
    this.state.items = this.listItems();
  }

  private listItems(): NightCheckItem[] {
    const { platform, power, permissions } = this.dependencies;
    const isAndroid = platform.systemSettings.operatingSystem === 'android';
    const items = [createItem('charging', power.state.isCharging)];
    if (this.checked.role === 'parent') {
      const { output } = this.checked.outputState;
      if (output) items.push(createItem('volume', !isVolumeLow(output.volume)));
      if (output && isAndroid) items.push(createItem('alarmVolume', !isVolumeLow(output.alarmVolume)));
      items.push(createItem('notifications', permissions.state.statuses.notifications === 'granted'));
      if (isAndroid) items.push(createItem('exactAlarms', this.systemFacts.canScheduleExactAlarms));
      else items.push({ name: 'silentSwitch', result: 'manual' });
    }
    if (isAndroid)
      items.push(createItem('batteryOptimization', !this.systemFacts.isBatteryOptimizationEnabled));
    return items;
  }
}

function createItem(name: NightCheckItemName, hasPassed: boolean): NightCheckItem {
  return { name, result: hasPassed ? 'passed' : 'failed' };
}
