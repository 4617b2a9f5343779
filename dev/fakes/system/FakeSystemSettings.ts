import type { SettingsPage, SystemSettings } from '../../../src/core/platform/SystemSettings';

export class FakeSystemSettings implements SystemSettings {
  is24HourClock = false;
  areExactAlarmsAllowed = true;
  isBatteryOptimized = false;
  readonly openedPages: SettingsPage[] = [];

  constructor(
    readonly operatingSystem: SystemSettings['operatingSystem'] = 'android',
    public languageTags = ['en-US'],
  ) {}

  getLanguageTags(): string[] {
    return this.languageTags;
  }

  uses24HourClock(): boolean {
    return this.is24HourClock;
  }

  canScheduleExactAlarms(): Promise<boolean> {
    return Promise.resolve(this.operatingSystem === 'ios' || this.areExactAlarmsAllowed);
  }

  isBatteryOptimizationEnabled(): Promise<boolean> {
    return Promise.resolve(this.operatingSystem === 'android' && this.isBatteryOptimized);
  }

  openPage(page: SettingsPage): Promise<void> {
    this.openedPages.push(page);
    return Promise.resolve();
  }
}
