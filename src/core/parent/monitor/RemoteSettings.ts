import { proxy } from 'valtio/vanilla';
import { CameraControls } from '../../media/CameraControls';
import { areCameraSettingsEqual, type CameraSettings, type SettingsState } from '../../models/cameraSettings';
import type { AppEvents, SettingsFailure } from '../../models/events';
import type { PairedCamera } from '../../models/records';
import { Timer } from '../../runtime/Timer';
import type { CameraRegistry } from '../cameras/CameraRegistry';
import type { CameraConnection } from '../connection/CameraConnection';

const REPLY_TIMEOUT_MS = 5_000;

export interface RemoteSettingsState {
  /** Null until the Baby Device has reported its settings. */
  confirmed: SettingsState | null;
  controls: CameraControls['state'];
}

/** Mirrors a Baby Device's camera settings: adopts them when monitoring starts, restores them after a reconnect. */
export class RemoteSettings {
  readonly state: RemoteSettingsState;
  readonly controls: CameraControls;
  private readonly replyTimer = new Timer();
  private requestId = 0;
  private resolveRequest: ((failure: SettingsFailure | null) => void) | null = null;
  private shouldRestore = false;

  constructor(
    private readonly dependencies: { events: AppEvents; cameras: CameraRegistry },
    private readonly camera: PairedCamera,
    private readonly connection: CameraConnection,
  ) {
    this.controls = new CameraControls({
      events: dependencies.events,
      getSettings: () => this.state.confirmed,
      applySettings: (settings) => this.sendRequest(settings),
    });
    this.state = proxy({ confirmed: null, controls: this.controls.state });
  }

  handleSettingsState(settings: SettingsState, requestId: number | undefined): void {
    this.state.confirmed = settings;
    if (this.shouldRestore && !areCameraSettingsEqual(settings, this.camera.settings)) {
      this.controls.requestSettings(this.camera.settings);
    } else {
      this.dependencies.cameras.saveSettings(this.camera, settings);
    }
    this.shouldRestore = false;
    if (requestId === this.requestId) this.finishRequest(null);
  }

  handleSettingsError(failure: SettingsFailure, requestId: number): void {
    if (requestId === this.requestId) this.finishRequest(failure);
  }

  handleDisconnect(): void {
    this.shouldRestore = this.state.confirmed !== null;
    this.finishRequest('notConnected');
  }

  dispose(): void {
    this.replyTimer.cancel();
  }

  private sendRequest(settings: CameraSettings): Promise<SettingsFailure | null> {
    const session = this.connection.openSession;
    if (!session) return Promise.resolve('notConnected');
    this.requestId += 1;
    session.send({ type: 'setSettings', requestId: this.requestId, ...settings });
    this.replyTimer.start(REPLY_TIMEOUT_MS, () => this.finishRequest('notConnected'));
    return new Promise((resolve) => (this.resolveRequest = resolve));
  }

  private finishRequest(failure: SettingsFailure | null): void {
    this.replyTimer.cancel();
    this.resolveRequest?.(failure);
    this.resolveRequest = null;
  }
}
