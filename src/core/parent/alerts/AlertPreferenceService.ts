import { proxy } from 'valtio/vanilla';
import type { AlertPreferences } from '../../models/alertPreferences';
import type { Preferences } from '../../storage/Preferences';

export class AlertPreferenceService {
  readonly state: AlertPreferences;

  constructor(private readonly preferences: Preferences) {
    this.state = proxy({ ...preferences.get('alertPreferences') });
  }

  updatePreferences(changes: Partial<AlertPreferences>): void {
    Object.assign(this.state, changes);
    this.preferences.set('alertPreferences', { ...this.state });
  }
}
