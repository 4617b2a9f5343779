import { proxy } from 'valtio/vanilla';
import { pickCameraSettings, type CameraSettings } from '../models/cameraSettings';
import type { AppEvents, SettingsFailure } from '../models/events';

interface Dependencies {
  events: AppEvents;
  getSettings: () => CameraSettings | null;
  /** Resolves with null when the camera has confirmed `settings`. */
  applySettings: (settings: CameraSettings) => Promise<SettingsFailure | null>;
}

/** The lens, zoom and quality controls of a local or remote camera. A drag applies its latest value, not a queue. */
export class CameraControls {
  /** `pendingSettings` is what the controls show until the camera confirms or refuses it. */
  readonly state = proxy<{ pendingSettings: CameraSettings | null }>({ pendingSettings: null });

  constructor(private readonly dependencies: Dependencies) {}

  requestSettings(changes: Partial<CameraSettings>): void {
    const isIdle = this.state.pendingSettings === null;
    const baseSettings = this.state.pendingSettings ?? this.dependencies.getSettings();
    if (!baseSettings) return;
    this.state.pendingSettings = pickCameraSettings({ ...baseSettings, ...changes });
    if (isIdle) void this.applyPendingSettings();
  }

  private async applyPendingSettings(): Promise<void> {
    const { events, applySettings } = this.dependencies;
    while (this.state.pendingSettings) {
      const settings = this.state.pendingSettings;
      const failure = await applySettings(pickCameraSettings(settings));
      if (failure) events.emit('notice', { type: 'settingsReverted', reason: failure });
      if (failure || this.state.pendingSettings === settings) this.state.pendingSettings = null;
    }
  }
}
