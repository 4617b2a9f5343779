import type { CameraSettings, Lens, SettingsState } from '../../../core/models/cameraSettings';

export interface CameraControlProps {
  confirmed: Omit<SettingsState, 'availableLenses'> & { availableLenses: readonly Lens[] };
  /** The requested settings, until the camera confirms or refuses them. */
  pending: CameraSettings | null;
  isDisabled: boolean;
  onChange: (changes: Partial<CameraSettings>) => void;
}
