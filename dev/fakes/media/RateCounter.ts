/** A counter that rises at a given rate. It computes its value on demand, so it needs no timer. */
export class RateCounter {
  private baseValue = 0;
  private ratePerSecond = 0;
  private rateChangeTimeMs = 0;
  private stopTimeMs: number | null = null;

  get value(): number {
    return this.baseValue + (this.ratePerSecond * (performance.now() - this.rateChangeTimeMs)) / 1_000;
  }

  get isRising(): boolean {
    return this.ratePerSecond > 0;
  }

  /** The latest `performance.now()` at which the counter was rising; null when it never was. */
  get lastRiseTimeMs(): number | null {
    return this.isRising ? performance.now() : this.stopTimeMs;
  }

  setRate(ratePerSecond: number): void {
    if (ratePerSecond === this.ratePerSecond) return;
    this.baseValue = this.value;
    this.stopTimeMs = this.lastRiseTimeMs;
    this.rateChangeTimeMs = performance.now();
    this.ratePerSecond = ratePerSecond;
  }
}
