/** Writes to the device's own log. Nothing leaves the device. */
export interface Logger {
  /** Records an unexpected failure of `operation`. */
  logError(operation: string, error: unknown): void;
}
