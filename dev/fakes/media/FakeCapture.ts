import type {
  AudioProcessing,
  CameraDescriptor,
  CaptureConstraints,
  CaptureSource,
  MediaCapture,
} from '../../../src/core/platform/MediaCapture';
import type { MediaTrack } from '../../../src/core/platform/WebRtc';
import type { FakeSystem } from '../FakeSystem';
import { createTripleCamera } from './cameraTables';
import { FakeCameraSource } from './FakeCameraSource';

export const QUIET_ROOM_LEVEL_DB = -60;

/** `silent` delivers samples that are all zero. `taken` delivers none, so no packets are sent. */
type MicrophoneCondition = 'working' | 'silent' | 'taken';

export interface FakeMicrophoneSource extends CaptureSource {
  readonly processing: AudioProcessing;
}

export class FakeCapture implements MediaCapture {
  /** Opening a device rejects while its entry is true. */
  readonly isOpenFailing = { camera: false, microphone: false };
  cameraOpenCount = 0;
  openMicrophones: FakeMicrophoneSource[] = [];
  private cameraSources: FakeCameraSource[] = [];
  private soundLevelDb = QUIET_ROOM_LEVEL_DB;
  private microphoneCondition: MicrophoneCondition = 'working';

  constructor(
    protected readonly system: FakeSystem,
    readonly cameras = createTripleCamera(),
  ) {
    system.process.onExit(() => {
      for (const source of [...this.cameraSources, ...this.openMicrophones]) source.release();
    });
  }

  get openCameras(): FakeCameraSource[] {
    return this.cameraSources.filter(({ state }) => state !== 'released');
  }

  /** The camera that was opened last and is not released. */
  get camera(): FakeCameraSource | undefined {
    return this.openCameras.at(-1);
  }

  get openSourceCount(): number {
    return this.openCameras.length + this.openMicrophones.length;
  }

  listCameras(): Promise<CameraDescriptor[]> {
    return Promise.resolve(this.cameras);
  }

  async openCamera(constraints: CaptureConstraints): Promise<FakeCameraSource> {
    const source = new FakeCameraSource(this.system.process, this.cameras, constraints);
    await this.openDevice('camera', () => {
      this.cameraSources = [...this.openCameras, source];
      this.cameraOpenCount += 1;
    });
    return source;
  }

  async openMicrophone(processing: AudioProcessing): Promise<FakeMicrophoneSource> {
    const source: FakeMicrophoneSource = {
      processing,
      track: { kind: 'audio', enabled: true },
      release: () => {
        this.openMicrophones = this.openMicrophones.filter((microphone) => microphone !== source);
        this.reportChange();
      },
    };
    await this.openDevice('microphone', () => this.openMicrophones.push(source));
    return source;
  }

  /** Stops the open cameras with no event. A camera that is opened afterwards works. */
  stopCamera(): void {
    for (const source of this.openCameras) source.state = 'stopped';
    this.reportChange();
  }

  /** Sets the room's RMS level in dBFS. */
  setSoundLevelDb(levelDb: number): void {
    this.soundLevelDb = levelDb;
    this.reportChange();
  }

  setMicrophoneCondition(condition: MicrophoneCondition): void {
    this.microphoneCondition = condition;
    this.reportChange();
  }

  /** Returns the mean square of the microphone's samples, or null while it delivers none. */
  getMicrophonePower(): number | null {
    if (this.microphoneCondition === 'taken') return null;
    const isMutedBySystem = this.system.systemSettings.operatingSystem === 'android' && this.isRestricted();
    return this.microphoneCondition === 'silent' || isMutedBySystem ? 0 : 10 ** (this.soundLevelDb / 10);
  }

  /** Returns the format of the frames on `track`, or null while it carries none. */
  getFrameFormat(track: MediaTrack | null): CaptureConstraints | null {
    const source = this.cameraSources.find((camera) => camera.track === track);
    return source?.state === 'running' && !this.isRestricted() ? source.constraints : null;
  }

  /** In the background, only an Android foreground service keeps full access to capture. */
  private isRestricted(): boolean {
    const { lifecycle, foregroundService, systemSettings } = this.system;
    if (lifecycle.isForeground()) return false;
    return systemSettings.operatingSystem === 'ios' || foregroundService.options?.role !== 'baby';
  }

  private openDevice(name: 'camera' | 'microphone', register: () => void): Promise<void> {
    return this.system.process.runEffect(() => {
      const status = this.system.permissions.statuses[name];
      if (status !== 'granted') throw new Error(`the ${name} permission is ${status}`);
      if (this.isOpenFailing[name]) throw new Error(`the ${name} could not be opened`);
      register();
    });
  }

  private reportChange(): void {
    this.system.process.events.emit('mediaChange');
  }
}
