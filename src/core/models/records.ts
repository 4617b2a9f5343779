import type { CameraSettings } from './cameraSettings';
import type { Role } from './role';
import type { ViewPrefs } from './viewPrefs';

// Timestamps are milliseconds since the Unix epoch, keys are hex, and each `Ref` is a key of the SecretStore.

export interface DeviceProfile {
  deviceId: string;
  role: Role | null;
  name: string;
  /** False while `name` is a default, which a change of role replaces. */
  hasCustomName: boolean;
  identityKeyPublic: string;
  identityKeyPrivateRef: string;
  /** Null follows the system language. */
  language: string | null;
  premium: boolean;
  premiumCheckedAt: number | null;
}

/** What a pairing handshake proves about the other device. */
export interface RemoteIdentity {
  remoteDeviceId: string;
  remotePublicKey: string;
}

export interface PairedDevice extends RemoteIdentity {
  id: string;
  name: string;
  sharedSecretRef: string;
  createdAt: number;
}

export interface PairedCamera extends PairedDevice {
  lastHost: string | null;
  lastPort: number | null;
  lastSeenAt: number | null;
  settings: CameraSettings;
  view: ViewPrefs;
}

export interface PairedParent extends PairedDevice {
  parentPremium: boolean;
}
