import type { AppLifecycle } from './AppLifecycle';
import type { AudioSession } from './AudioSession';
import type { Database } from './Database';
import type { Discovery } from './Discovery';
import type { Display } from './Display';
import type { ForegroundService } from './ForegroundService';
import type { Haptics } from './Haptics';
import type { LocalNetwork } from './LocalNetwork';
import type { Logger } from './Logger';
import type { MediaCapture } from './MediaCapture';
import type { Notifier } from './Notifier';
import type { Permissions } from './Permissions';
import type { Power } from './Power';
import type { PremiumFlag, PremiumStore } from './PremiumStore';
import type { SecretStore } from './SecretStore';
import type { SystemSettings } from './SystemSettings';
import type { Transport } from './Transport';
import type { PeerConnection, PeerConnectionConfiguration } from './WebRtc';

/** Everything that the app needs from a device. Each entry point builds one. */
export interface Platform {
  audioSession: AudioSession;
  capture: MediaCapture;
  database: Database;
  discovery: Discovery;
  display: Display;
  foregroundService: ForegroundService;
  haptics: Haptics;
  lifecycle: AppLifecycle;
  localNetwork: LocalNetwork;
  logger: Logger;
  notifier: Notifier;
  permissions: Permissions;
  power: Power;
  secretStore: SecretStore;
  systemSettings: SystemSettings;
  transport: Transport;
  createPeerConnection: (configuration: PeerConnectionConfiguration) => PeerConnection;
  createPremiumStore: (flag: PremiumFlag) => PremiumStore;
}
