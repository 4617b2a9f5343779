export interface Display {
  setKeepAwake(isEnabled: boolean): Promise<void>;
  /** Sets the brightness, 0 to 1. Null restores the user's own. */
  setBrightness(brightness: number | null): Promise<void>;
  hideSplashScreen(): void;
}
