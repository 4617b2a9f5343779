import { mkdirSync } from 'node:fs';
import net from 'node:net';
import { join } from 'node:path';
import type { CameraFormat } from '../../src/core/platform/MediaCapture';
import type { Platform } from '../../src/core/platform/Platform';
import { createTcpTransport } from '../../src/core/protocol/createTcpTransport';
import { FakeNetwork } from '../fakes/FakeNetwork';
import { FakeSystem } from '../fakes/FakeSystem';
import { createTripleCamera } from '../fakes/media/cameraTables';
import { loadSqlJsInNode } from '../fakes/system/loadSqlJsInNode';
import { createBonjourDiscovery } from './createBonjourDiscovery';
import { createNodeLocalNetwork } from './createNodeLocalNetwork';
import { createNodeCapture } from './media/createNodeCapture';
import { createNodePeerConnection } from './media/createNodePeerConnection';
import { createFileDatabase } from './storage/createFileDatabase';
import { createFileSecretStore } from './storage/createFileSecretStore';

interface NodePlatform extends Platform {
  fakes: FakeSystem;
}

/** A device with real TCP, mDNS, WebRTC and files. What only a phone has is a fake. */
export function createNodePlatform(stateDirectory: string, cameraFormats?: CameraFormat[]): NodePlatform {
  mkdirSync(stateDirectory, { recursive: true });
  const fakes = new FakeSystem(new FakeNetwork().addHost(), loadSqlJsInNode, {});
  const logger = { logError: console.error };
  return {
    capture: createNodeCapture(createTripleCamera(cameraFormats)),
    createPeerConnection: createNodePeerConnection,
    database: createFileDatabase(join(stateDirectory, 'database.sqlite')),
    discovery: createBonjourDiscovery(logger),
    localNetwork: createNodeLocalNetwork(),
    logger,
    secretStore: createFileSecretStore(stateDirectory),
    transport: createTcpTransport(net),

    fakes,
    audioSession: fakes.audioSession,
    createPremiumStore: fakes.createPremiumStore,
    display: fakes.display,
    foregroundService: fakes.foregroundService,
    haptics: fakes.haptics,
    lifecycle: fakes.lifecycle,
    notifier: fakes.notifier,
    permissions: fakes.permissions,
    power: fakes.power,
    systemSettings: fakes.systemSettings,
  };
}
