import type { AudioProcessing, CaptureConstraints } from '../../../src/core/platform/MediaCapture';
import type { FakeSystem } from '../../fakes/FakeSystem';
import { createTripleCamera } from '../../fakes/media/cameraTables';
import type { FakeCameraSource } from '../../fakes/media/FakeCameraSource';
import { FakeCapture, type FakeMicrophoneSource, QUIET_ROOM_LEVEL_DB } from '../../fakes/media/FakeCapture';
import type { DeviceOptions } from '../deviceOptions';
import { loadSceneImage, NurseryScene, type SceneView } from './NurseryScene';
import type { SoundName } from './synthesizeSound';
import { SyntheticMicrophone } from './SyntheticMicrophone';

const CRY_LEVEL_DB = -22;
const VOICE_POWER = 10 ** (-24 / 10);

/** Gives the fake capture devices real tracks, which follow all of the fake's controls. */
export class BrowserCapture extends FakeCapture {
  isCrying = false;

  constructor(
    system: FakeSystem,
    private readonly options: DeviceOptions,
  ) {
    const cameras = createTripleCamera(options.cameraFormats);
    super(system, options.hasSingleLens ? cameras.slice(0, 1) : cameras);
  }

  setCrying(isCrying: boolean): void {
    this.isCrying = isCrying;
    this.setSoundLevelDb(isCrying ? CRY_LEVEL_DB : QUIET_ROOM_LEVEL_DB);
  }

  override async openCamera(
    constraints: CaptureConstraints,
  ): Promise<FakeCameraSource & Pick<NurseryScene, 'track'>> {
    const image = await loadSceneImage();
    const source = await super.openCamera(constraints);
    const scene = new NurseryScene(image, this.options);
    const sceneSource = Object.assign(source, { track: scene.track });
    this.followSource(
      scene,
      () => source.state !== 'released',
      () => scene.setView(this.getSceneView(source)),
    );
    return sceneSource;
  }

  override async openMicrophone(
    processing: AudioProcessing,
  ): Promise<FakeMicrophoneSource & Pick<SyntheticMicrophone, 'track'>> {
    const source = await super.openMicrophone(processing);
    const microphone = new SyntheticMicrophone();
    this.followSource(
      microphone,
      () => this.openMicrophones.includes(source),
      () => microphone.setSound(this.getSoundName(processing), this.getSoundPower(processing)),
    );
    return Object.assign(source, { track: microphone.track });
  }

  /** Calls `update` now and after each change of the fake, until `isOpen` turns false. */
  private followSource(generator: { stop(): void }, isOpen: () => boolean, update: () => void): void {
    const unsubscribe = this.system.process.events.on('mediaChange', () => {
      if (isOpen()) {
        update();
        return;
      }
      unsubscribe();
      generator.stop();
    });
    update();
  }

  private getSceneView({ track, zoom }: FakeCameraSource): SceneView | null {
    const format = this.getFrameFormat(track);
    const camera = this.cameras.find(({ deviceId }) => deviceId === format?.deviceId);
    if (!format || !camera?.fieldOfViewDegrees) return null;
    return {
      ...format,
      fieldOfViewDegrees: camera.fieldOfViewDegrees,
      zoom,
      isPortrait: this.options.isCameraPortrait,
    };
  }

  private getSoundName(processing: AudioProcessing): SoundName {
    if (processing === 'voice') return 'voice';
    return this.isCrying ? 'cry' : 'roomNoise';
  }

  private getSoundPower(processing: AudioProcessing): number | null {
    const roomPower = this.getMicrophonePower();
    return processing === 'voice' && roomPower ? VOICE_POWER : roomPower;
  }
}
