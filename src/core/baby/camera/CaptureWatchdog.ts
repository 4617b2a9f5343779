import type { ViewerService } from '../viewers/ViewerService';
import type { CameraService } from './CameraService';

const POLL_INTERVAL_MS = 1_000;
const MAX_STALLED_POLL_COUNT = 3;

/** Restarts a camera that has stopped delivering frames, which phones report with no event. */
export class CaptureWatchdog {
  private readonly interval = setInterval(() => void this.checkFrameCount(), POLL_INTERVAL_MS);
  private previousFrameCount: number | null = null;
  private stalledPollCount = 0;

  constructor(
    private readonly viewers: ViewerService,
    private readonly camera: CameraService,
  ) {}

  dispose(): void {
    clearInterval(this.interval);
  }

  private async checkFrameCount(): Promise<void> {
    // Frames are counted only while a sender encodes them.
    const media = this.viewers.listConnectedMedia().find(({ isSendingVideo }) => isSendingVideo);
    const counters = await media?.readSourceCounters('video');
    const frameCount = counters?.frames ?? null;
    const isStalled = frameCount !== null && frameCount === this.previousFrameCount;
    this.previousFrameCount = frameCount;
    this.stalledPollCount = isStalled ? this.stalledPollCount + 1 : 0;
    if (this.stalledPollCount < MAX_STALLED_POLL_COUNT) return;
    this.previousFrameCount = null;
    this.camera.restartCapture();
  }
}
