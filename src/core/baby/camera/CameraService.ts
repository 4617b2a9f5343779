import { proxy } from 'valtio/vanilla';
import { subscribeKey } from 'valtio/vanilla/utils';
import type { DeviceServices } from '../../device/DeviceServices';
import {
  pickCameraSettings,
  type CameraSettings,
  type SettingsErrorReason,
  type SettingsState,
} from '../../models/cameraSettings';
import type { CameraState } from '../../models/deviceStatus';
import { DisposableGroup } from '../../runtime/DisposableGroup';
import { SerialQueue } from '../../runtime/SerialQueue';
import { CameraCapture } from './CameraCapture';
import { mapLenses, type LensMap } from './mapLenses';
import { resolveSettings } from './resolveSettings';

const REOPEN_INTERVAL_MS = 5_000;

type Dependencies = Pick<DeviceServices, 'platform' | 'storage' | 'lifecycle' | 'power'>;

interface CameraServiceState {
  cameraState: CameraState;
  settings: SettingsState;
  capture: CameraCapture['state'];
}

/** Keeps the camera running with the stored settings, through camera errors and heat. */
export class CameraService {
  readonly state: CameraServiceState;
  private readonly capture: CameraCapture;
  private readonly queue = new SerialQueue();
  private readonly disposables = new DisposableGroup();
  private lensMap: LensMap = {};
  private isDisposed = false;

  constructor(private readonly dependencies: Dependencies) {
    const { platform, storage, lifecycle, power } = dependencies;
    const storedSettings = storage.preferences.get('cameraSettings');
    this.capture = new CameraCapture(platform.capture);
    this.state = proxy({
      cameraState: 'starting',
      settings: { ...storedSettings, availableLenses: [], maxZoom: storedSettings.zoom },
      capture: this.capture.state,
    });
    this.disposables.add(
      subscribeKey(power.state, 'thermalState', () => this.refreshCapture()),
      // Another app may have taken the camera in the meantime, which raises no event.
      lifecycle.onForeground(() => this.restartCapture()),
    );
    this.disposables.addInterval(() => {
      if (this.state.cameraState === 'unavailable') void this.queue.enqueue(() => this.recoverCapture());
    }, REOPEN_INTERVAL_MS);
    this.refreshCapture();
  }

  /** Resolves with the reason for a refusal, after which the previous settings still apply. */
  applySettings(requested: CameraSettings): Promise<SettingsErrorReason | null> {
    return this.queue.enqueue(async () => {
      if (this.state.cameraState !== 'active') return 'cameraUnavailable';
      if (!this.lensMap[requested.lens]) return 'lensUnavailable';
      if (!(await this.configureCapture(requested))) {
        await this.configureCapture(this.state.settings);
        return 'cameraUnavailable';
      }
      this.dependencies.storage.preferences.set('cameraSettings', pickCameraSettings(this.state.settings));
      return null;
    });
  }

  restartCapture(): void {
    void this.queue.enqueue(() => {
      this.capture.release();
      return this.configureCapture(this.state.settings);
    });
  }

  dispose(): void {
    this.isDisposed = true;
    this.disposables.dispose();
    this.refreshCapture();
  }

  private refreshCapture(): void {
    void this.queue.enqueue(() => this.configureCapture(this.state.settings));
  }

  /** Settings cannot change while no camera runs, so a lens that never opens falls back to 1×. */
  private async recoverCapture(): Promise<void> {
    const { settings } = this.state;
    const isRunning = await this.configureCapture(settings);
    if (!isRunning && settings.lens !== '1') await this.configureCapture({ ...settings, lens: '1' });
  }

  /** Resolves with whether the camera runs with `requested`. */
  private async configureCapture(requested: CameraSettings): Promise<boolean> {
    const { platform, power } = this.dependencies;
    const { thermalState } = power.state;
    if (this.isDisposed) return this.stopCapture('unavailable');
    if (thermalState === 'critical') return this.stopCapture('overheated');
    try {
      if (!this.lensMap['1']) this.lensMap = mapLenses(await platform.capture.listCameras());
      const { settings, constraints } = resolveSettings(requested, this.lensMap, thermalState);
      await this.capture.configure(constraints, settings.zoom);
      this.state.settings = settings;
      this.state.cameraState = 'active';
      return true;
    } catch (error) {
      if (this.state.cameraState !== 'unavailable') platform.logger.logError('configureCapture', error);
      return this.stopCapture('unavailable');
    }
  }

  private stopCapture(cameraState: CameraState): false {
    this.capture.release();
    this.state.cameraState = cameraState;
    return false;
  }
}
