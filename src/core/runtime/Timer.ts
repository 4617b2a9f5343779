/** Holds at most one pending timeout. */
export class Timer {
  private timeout: ReturnType<typeof setTimeout> | undefined;

  /** Replaces the pending timeout. */
  start(delayMs: number, callback: () => void): void {
    this.cancel();
    this.timeout = setTimeout(callback, delayMs);
  }

  cancel(): void {
    clearTimeout(this.timeout);
  }
}
