export type SettingsPage = 'app' | 'notifications' | 'exactAlarms' | 'batteryOptimization';

export interface SystemSettings {
  readonly operatingSystem: 'ios' | 'android';
  /** BCP 47 tags, in the user's order of preference. */
  getLanguageTags(): string[];
  uses24HourClock(): boolean;
  /** Always true on iOS. */
  canScheduleExactAlarms(): Promise<boolean>;
  /** Always false on iOS. */
  isBatteryOptimizationEnabled(): Promise<boolean>;
  openPage(page: SettingsPage): Promise<void>;
}
