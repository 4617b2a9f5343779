import { proxy, ref } from 'valtio/vanilla';
import type { MicrophoneState } from '../../models/deviceStatus';
import { SILENCE_LEVEL_DB } from '../../models/soundLevel';
import type { CaptureSource } from '../../platform/MediaCapture';
import type { Platform } from '../../platform/Platform';
import type { Ref } from '../../runtime/Ref';
import { SerialQueue } from '../../runtime/SerialQueue';
import { Timer } from '../../runtime/Timer';

/** One second of levels. */
const MAX_FAULTY_LEVEL_COUNT = 4;
const REOPEN_DELAY_MS = 3_000;

interface MicrophoneServiceState {
  microphoneState: MicrophoneState;
  source: Ref<CaptureSource> | null;
}

/** Owns the microphone, detects from its levels that it has failed, and reopens it until it works. */
export class MicrophoneService {
  readonly state = proxy<MicrophoneServiceState>({ microphoneState: 'active', source: null });
  private readonly queue = new SerialQueue();
  private readonly reopenTimer = new Timer();
  private faultyLevelCount = 0;
  private isDisposed = false;

  /** `isMeasured` tells whether levels arrive, which needs a connected viewer. */
  constructor(
    private readonly platform: Pick<Platform, 'capture' | 'logger'>,
    private readonly isMeasured: () => boolean,
  ) {
    this.requestReopen();
  }

  /** `levelDb` is null when no samples were captured. */
  checkLevel(levelDb: number | null): void {
    if (levelDb !== null && levelDb > SILENCE_LEVEL_DB && this.state.source) {
      this.clearFault();
      return;
    }
    this.faultyLevelCount += 1;
    if (this.faultyLevelCount === MAX_FAULTY_LEVEL_COUNT)
      this.setFault(levelDb === null ? 'unavailable' : 'silent');
  }

  dispose(): void {
    this.isDisposed = true;
    this.requestReopen();
  }

  private setFault(microphoneState: MicrophoneState): void {
    this.state.microphoneState = microphoneState;
    this.reopenTimer.start(REOPEN_DELAY_MS, () => this.requestReopen());
  }

  private clearFault(): void {
    this.faultyLevelCount = 0;
    this.state.microphoneState = 'active';
    this.reopenTimer.cancel();
  }

  private requestReopen(): void {
    void this.queue.enqueue(() => this.reopenSource());
  }

  private async reopenSource(): Promise<void> {
    const { state } = this;
    this.reopenTimer.cancel();
    state.source?.release();
    state.source = null;
    if (this.isDisposed) return;
    try {
      state.source = ref(await this.platform.capture.openMicrophone('unprocessed'));
    } catch (error) {
      if (state.microphoneState === 'active') this.platform.logger.logError('openMicrophone', error);
      this.setFault('unavailable');
      return;
    }
    // A microphone that another app holds still opens, so only a level proves that a fault has ended.
    if (!this.isMeasured()) this.clearFault();
    else if (state.microphoneState !== 'active') this.setFault(state.microphoneState);
  }
}
