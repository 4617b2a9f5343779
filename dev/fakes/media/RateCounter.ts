/** A counter that rises at a given rate. It computes its value on demand, so it needs no timer. */
export class RateCounter {
  private baseValue = 0;
  private ratePerSecond = 0;
  private rateChangedAtMs = 0;
  private stoppedAtMs: number | null = null;

  get value(): number {
    return this.baseValue + (this.ratePerSecond * (performance.now() - this.rateChangedAtMs)) / 1_000;
  }

  get isRising(): boolean {
    return this.ratePerSecond > 0;
  }

  /** The latest `performance.now()` at which the counter was rising; null when it never was. */
  get lastRisingAtMs(): number | null {
    return this.isRising ? performance.now() : this.stoppedAtMs;
  }

  setRate(ratePerSecond: number): void {
    if (ratePerSecond === this.ratePerSecond) return;
    this.baseValue = this.value;
    this.stoppedAtMs = this.lastRisingAtMs;
    this.rateChangedAtMs = performance.now();
    this.ratePerSecond = ratePerSecond;
  }
}
