import type {
  CameraDescriptor,
  CameraSource,
  CaptureConstraints,
} from '../../../src/core/platform/MediaCapture';
import type { MediaTrack } from '../../../src/core/platform/WebRtc';
import type { FakeProcess } from '../FakeProcess';

/** As on a phone, an unknown `deviceId` falls back and an unsupported size becomes the nearest one. */
function resolveConstraints(cameras: CameraDescriptor[], requested: CaptureConstraints): CaptureConstraints {
  const camera = cameras.find(({ deviceId }) => deviceId === requested.deviceId) ?? cameras[0];
  const getDistance = ({ width, height }: { width: number; height: number }): number =>
    Math.abs(width - requested.width) + Math.abs(height - requested.height);
  const [format] = [...(camera?.formats ?? [])].sort((left, right) => getDistance(left) - getDistance(right));
  if (!camera || !format) throw new Error(`no camera format exists for deviceId ${requested.deviceId}`);
  const frameRate = Math.min(requested.frameRate, format.maxFrameRate);
  return { deviceId: camera.deviceId, width: format.width, height: format.height, frameRate };
}

export class FakeCameraSource implements CameraSource {
  readonly track: MediaTrack = { kind: 'video', enabled: true };
  /** What the camera delivers, which may differ from what was requested. */
  constraints: CaptureConstraints;
  zoom = 1;
  state: 'running' | 'stopped' | 'released' = 'running';
  /** While true, `applyConstraints` and `setZoom` reject. */
  isRejectingChanges = false;

  constructor(
    private readonly process: FakeProcess,
    private readonly cameras: CameraDescriptor[],
    constraints: CaptureConstraints,
  ) {
    this.constraints = resolveConstraints(cameras, constraints);
  }

  applyConstraints(constraints: CaptureConstraints): Promise<void> {
    return this.applyChange(() => {
      this.constraints = resolveConstraints(this.cameras, constraints);
      this.zoom = 1;
    });
  }

  setZoom(zoom: number): Promise<void> {
    return this.applyChange(() => (this.zoom = zoom));
  }

  release(): void {
    this.state = 'released';
    this.process.events.emit('mediaChange');
  }

  private applyChange(change: () => void): Promise<void> {
    return this.process.runEffect(() => {
      if (this.isRejectingChanges || this.state === 'released') {
        throw new Error(`camera ${this.constraints.deviceId} rejected a change in state ${this.state}`);
      }
      change();
      this.process.events.emit('mediaChange');
    });
  }
}
