/** Sums the gaps in one camera's audio. */
export class GapAccumulator {
  /** 0 when there is no gap. */
  currentGapMs = 0;
  /** The time of the latest update that found a gap. */
  lastGapAtMs: number;
  private endedGapsMs = 0;
  private firstGapStartedAtMs = Infinity;
  private hasHadAudio = false;

  constructor(startedAtMs: number) {
    this.lastGapAtMs = startedAtMs;
  }

  get totalMs(): number {
    return this.endedGapsMs + this.currentGapMs;
  }

  /** Replaces the current gap with one that began at `audioProvenAtMs`. */
  startGap(nowMs: number, audioProvenAtMs: number): void {
    this.currentGapMs = Math.max(0, nowMs - audioProvenAtMs);
    this.lastGapAtMs = nowMs;
  }

  /** A burst of audio that is proven too late to end the gap does not shorten it. */
  extendGap(nowMs: number, audioProvenAtMs: number): void {
    this.currentGapMs = Math.max(this.currentGapMs + nowMs - this.lastGapAtMs, nowMs - audioProvenAtMs);
    this.lastGapAtMs = nowMs;
  }

  endGap(): void {
    // The wait for the first audio is not an outage.
    if (this.hasHadAudio && this.currentGapMs > 0) {
      if (this.endedGapsMs === 0) this.firstGapStartedAtMs = this.lastGapAtMs - this.currentGapMs;
      // Gaps are rounded up and can overlap, so their sum is limited to the time that they span.
      this.endedGapsMs = Math.min(this.totalMs, this.lastGapAtMs - this.firstGapStartedAtMs);
    }
    this.hasHadAudio = true;
    this.currentGapMs = 0;
  }

  clearEndedGaps(): void {
    this.endedGapsMs = 0;
  }
}
