import TcpSocket from 'react-native-tcp-socket';
import Zeroconf from 'react-native-zeroconf';
import type { Logger } from '../core/platform/Logger';
import type { Platform } from '../core/platform/Platform';
import { createLocalPremiumStore } from '../core/profile/createLocalPremiumStore';
import { createTcpTransport } from '../core/protocol/createTcpTransport';
import { createAppLifecycle } from './createAppLifecycle';
import { createAudioSession } from './createAudioSession';
import { createDatabase } from './createDatabase';
import { createDiscovery } from './createDiscovery';
import { createDisplay } from './createDisplay';
import { createForegroundService } from './createForegroundService';
import { createHaptics } from './createHaptics';
import { createLocalNetwork } from './createLocalNetwork';
import { createMediaCapture } from './createMediaCapture';
import { createNotifier } from './createNotifier';
import { createPeerConnection } from './createPeerConnection';
import { createPermissions } from './createPermissions';
import { createPower } from './createPower';
import { createSecretStore } from './createSecretStore';
import { createSystemSettings } from './createSystemSettings';

export function createNativePlatform(): Platform {
  const logger: Logger = { logError: (operation, error) => console.error(`${operation} failed`, error) };
  const lifecycle = createAppLifecycle();
  const zeroconf = new Zeroconf();

  return {
    audioSession: createAudioSession(),
    capture: createMediaCapture(),
    database: createDatabase(),
    discovery: createDiscovery(zeroconf, logger),
    display: createDisplay(logger),
    foregroundService: createForegroundService(lifecycle),
    haptics: createHaptics(logger),
    lifecycle,
    localNetwork: createLocalNetwork(),
    logger,
    notifier: createNotifier(),
    permissions: createPermissions(zeroconf),
    power: createPower(),
    secretStore: createSecretStore(),
    systemSettings: createSystemSettings(),
    transport: createTcpTransport(TcpSocket),
    createPeerConnection,
    createPremiumStore: createLocalPremiumStore,
  };
}
