import type { DeviceServices } from '../device/DeviceServices';
import { NightCheck } from '../device/NightCheck';
import { DisposableGroup } from '../runtime/DisposableGroup';
import { AlarmPlayer } from './alerts/AlarmPlayer';
import { Alerter } from './alerts/Alerter';
import { AlertPreferenceService } from './alerts/AlertPreferenceService';
import { AudioOutputService } from './alerts/AudioOutputService';
import { CameraRegistry } from './cameras/CameraRegistry';
import { DiscoveryService } from './discovery/DiscoveryService';
import { PresenceService } from './discovery/PresenceService';
import { MonitoringService } from './MonitoringService';
import { CameraPairing } from './pairing/CameraPairing';
import { GridService } from './views/GridService';
import { LiveViewService } from './views/LiveViewService';
import { ViewMonitoring } from './views/ViewMonitoring';

export interface ParentServices {
  alarmPlayer: AlarmPlayer;
  alertPreferences: AlertPreferenceService;
  audioOutput: AudioOutputService;
  cameras: CameraRegistry;
  discovery: DiscoveryService;
  grid: GridService;
  liveView: LiveViewService;
  monitoring: MonitoringService;
  nightCheck: NightCheck;
  pairing: CameraPairing;
  presence: PresenceService;
  /** Stops every camera, including those that wait for the plan's limit. */
  stopAllMonitoring(): void;
  /** Releases everything. The monitored cameras and the lock stay stored. */
  dispose(): void;
}

/** Starts the Parent role. */
export function createParentServices(device: DeviceServices): ParentServices {
  const { platform, storage } = device;
  const disposables = new DisposableGroup();

  const cameras = new CameraRegistry(device);
  const discovery = disposables.addService(new DiscoveryService(device));
  const presence = disposables.addService(new PresenceService({ ...device, cameras, discovery }));

  const alerter = new Alerter(device);
  const alertPreferences = new AlertPreferenceService(storage.preferences);
  const audioOutput = disposables.addService(new AudioOutputService(platform));
  const liveView = disposables.addService(new LiveViewService(storage.preferences));
  const monitoring = disposables.addService(
    new MonitoringService({
      ...device,
      cameras,
      discovery,
      alerter,
      alertPreferences,
      audioOutput,
      liveView,
    }),
  );

  const grid = disposables.addService(new GridService({ storage, cameras, monitoring }));
  const viewMonitoring = disposables.addService(
    new ViewMonitoring({ ...device, grid, liveView, monitoring }),
  );

  const onPaired = (cameraId: string): void => monitoring.findMonitor(cameraId)?.connection.retryNow();
  return {
    alarmPlayer: disposables.addService(new AlarmPlayer(platform, monitoring)),
    alertPreferences,
    audioOutput,
    cameras,
    discovery,
    grid,
    liveView,
    monitoring,
    nightCheck: disposables.addService(
      new NightCheck(device, { role: 'parent', outputState: audioOutput.state }),
    ),
    pairing: disposables.addService(new CameraPairing({ ...device, cameras, discovery, presence, onPaired })),
    presence,
    stopAllMonitoring: () => viewMonitoring.stopAllMonitoring(),
    dispose: () => disposables.dispose(),
  };
}
