import { proxy, ref } from 'valtio/vanilla';
import type { CameraSource, CaptureConstraints, MediaCapture } from '../../platform/MediaCapture';
import type { MediaTrack } from '../../platform/WebRtc';
import type { Ref } from '../../runtime/Ref';

export interface VideoOutput {
  track: MediaTrack;
  constraints: CaptureConstraints;
}

/** Owns the open camera. Calls must not overlap. */
export class CameraCapture {
  readonly state = proxy<{ output: Ref<VideoOutput> | null }>({ output: null });
  private source: CameraSource | null = null;

  constructor(private readonly capture: MediaCapture) {}

  /** Opens the camera, or reconfigures the open one. */
  async configure(constraints: CaptureConstraints, zoom: number): Promise<void> {
    if (!this.source) {
      this.source = await this.capture.openCamera(constraints);
    } else if (JSON.stringify(constraints) !== JSON.stringify(this.state.output?.constraints)) {
      await this.source.applyConstraints(constraints);
    }
    this.state.output = ref({ track: this.source.track, constraints });
    // A change of camera or format resets the zoom.
    await this.source.setZoom(zoom);
  }

  release(): void {
    this.state.output = null;
    this.source?.release();
    this.source = null;
  }
}
