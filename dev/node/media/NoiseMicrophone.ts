import { nonstandard } from '@roamhq/wrtc';
import type { CaptureSource } from '../../../src/core/platform/MediaCapture';

const SAMPLE_RATE_HZ = 48_000;
/** libwebrtc accepts audio in blocks of exactly this duration. */
const BLOCK_DURATION_MS = 10;
const SAMPLES_PER_BLOCK = (SAMPLE_RATE_HZ * BLOCK_DURATION_MS) / 1_000;
/** Like a sound card, this drops the samples that a stalled process has not read in time. */
const BUFFER_DURATION_MS = 200;
/** About 54 dB below full scale. */
const PEAK_AMPLITUDE = 64;

/** Faint white noise, as in a quiet room. */
export class NoiseMicrophone implements CaptureSource {
  private readonly source = new nonstandard.RTCAudioSource();
  readonly track = this.source.createTrack();
  private readonly interval = setInterval(() => this.sendDueBlocks(), BLOCK_DURATION_MS);
  private nextBlockAtMs = performance.now();

  release(): void {
    clearInterval(this.interval);
    this.track.stop();
  }

  private sendDueBlocks(): void {
    const nowMs = performance.now();
    this.nextBlockAtMs = Math.max(this.nextBlockAtMs, nowMs - BUFFER_DURATION_MS);
    while (this.nextBlockAtMs <= nowMs) {
      const samples = new Int16Array(SAMPLES_PER_BLOCK).map(() => (2 * Math.random() - 1) * PEAK_AMPLITUDE);
      this.source.onData({ samples, sampleRate: SAMPLE_RATE_HZ });
      this.nextBlockAtMs += BLOCK_DURATION_MS;
    }
  }
}
