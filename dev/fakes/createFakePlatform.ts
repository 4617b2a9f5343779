import type { CameraDescriptor } from '../../src/core/platform/MediaCapture';
import type { Platform } from '../../src/core/platform/Platform';
import type { FakeNetwork } from './FakeNetwork';
import { FakeSystem, type FakeSystemOptions } from './FakeSystem';
import { FakeCapture } from './media/FakeCapture';
import type { FakePeerConnection } from './media/FakePeerConnection';
import { FakeWebRtc } from './media/FakeWebRtc';
import { FakeLogger } from './system/FakeLogger';
import { loadSqlJsInNode } from './system/loadSqlJsInNode';

export interface FakePlatformOptions extends FakeSystemOptions {
  /** Defaults to a triple camera and a front camera. */
  cameras?: CameraDescriptor[];
}

type ResourceName =
  | 'sockets'
  | 'listeners'
  | 'browses'
  | 'publications'
  | 'peerConnections'
  | 'captureSources'
  | 'subscriptions';

/** One launch of the app on a simulated phone. */
export class FakePlatform extends FakeSystem implements Platform {
  readonly logger: FakeLogger;
  readonly capture: FakeCapture;
  readonly webRtc: FakeWebRtc;

  constructor(
    private readonly network: FakeNetwork,
    private readonly options: FakePlatformOptions,
    previous?: FakePlatform,
  ) {
    super(previous?.host ?? network.addHost(), loadSqlJsInNode, options, previous);
    this.logger = new FakeLogger(this.process);
    this.capture = new FakeCapture(this, options.cameras);
    this.webRtc = new FakeWebRtc(this, this.capture, network.mediaRouter);
  }

  readonly createPeerConnection = (): FakePeerConnection => this.webRtc.createConnection();

  /** Kills this process, and returns the next launch on the same device. */
  relaunch(): FakePlatform {
    this.kill();
    return new FakePlatform(this.network, this.options, this);
  }

  /** Counts what the app has opened and not yet released. */
  countResources(): Record<ResourceName, number> {
    return {
      sockets: this.transport.openSocketCount,
      listeners: this.transport.listeningPorts.length,
      browses: this.discovery.browseCount,
      publications: this.discovery.publicationCount,
      peerConnections: this.webRtc.openConnections.length,
      captureSources: this.capture.openSourceCount,
      subscriptions: this.process.subscriptionCount,
    };
  }
}

export function createFakePlatform(network: FakeNetwork, options: FakePlatformOptions = {}): FakePlatform {
  return new FakePlatform(network, options);
}
