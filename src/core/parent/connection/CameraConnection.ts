import type { PairedCamera } from '../../models/records';
import type { ByeReason } from '../../protocol/messages/sessionMessages';
import { Timer } from '../../runtime/Timer';
import { getSavedAddress, type CameraRegistry } from '../cameras/CameraRegistry';
import type { DiscoveryService } from '../discovery/DiscoveryService';
import type { CameraMedia } from './CameraMedia';
import {
  CameraSession,
  type CameraReport,
  type CameraSessionDependencies,
  type SessionEndReason,
} from './CameraSession';
import { getReconnectDelayMs } from './getReconnectDelayMs';

export type DisconnectReason = SessionEndReason | 'secretUnreadable';

export interface CameraConnectionDependencies extends CameraSessionDependencies {
  cameras: CameraRegistry;
  discovery: DiscoveryService;
}

interface ConnectionHandlers {
  onOpen: () => void;
  onReport: (report: CameraReport) => void;
  onMediaChange: () => void;
  onDisconnect: (reason: DisconnectReason) => void;
}

type Phase = { name: 'readingSecret' | 'waiting' | 'closed' } | { name: 'session'; session: CameraSession };

/** Keeps one session to a camera. Every failure takes the same path: end the session, wait, connect again. */
export class CameraConnection {
  private phase: Phase = { name: 'waiting' };
  private readonly retryTimer = new Timer();
  private retryCount = 0;
  /** Kept open until its replacement plays, where the system would otherwise deactivate audio. */
  private previousMedia: CameraMedia | null = null;

  constructor(
    private readonly dependencies: CameraConnectionDependencies,
    private readonly camera: PairedCamera,
    private readonly handlers: ConnectionHandlers,
  ) {
    void this.connect();
  }

  /** The session whose handshake has completed. */
  get openSession(): CameraSession | null {
    return this.phase.name === 'session' && this.phase.session.isOpen ? this.phase.session : null;
  }

  /** Skips the backoff and cancels a pending connect. An open session stays. */
  retryNow(): void {
    if (this.phase.name !== 'closed' && !this.openSession) void this.connect();
  }

  /** Ends the session, open or still connecting, and reconnects after the backoff. */
  rebuild(): void {
    if (this.phase.name === 'session') this.scheduleRetry(null);
  }

  resetBackoff(): void {
    this.retryCount = 0;
  }

  closePreviousMedia(): void {
    this.previousMedia?.close();
    this.previousMedia = null;
  }

  close(reason: ByeReason): void {
    this.enterPhase({ name: 'closed' }, reason);
    this.closePreviousMedia();
  }

  /** `this.phase === phase` is false once a session has started, or a retry or `close` has replaced this attempt. */
  private async connect(): Promise<void> {
    const { platform, cameras } = this.dependencies;
    const phase: Phase = { name: 'readingSecret' };
    this.enterPhase(phase);
    let failure: DisconnectReason = 'secretUnreadable';
    try {
      const sharedSecret = await cameras.getSecret(this.camera);
      failure = sharedSecret ? null : 'unpaired';
      if (sharedSecret && this.phase === phase) this.startSession(sharedSecret);
    } catch (error) {
      platform.logger.logError('connectCamera', error);
    }
    if (this.phase === phase) this.scheduleRetry(failure);
  }

  /** Starts nothing while the camera has no address on a local subnet. */
  private startSession(sharedSecret: Uint8Array): void {
    const { cameras, discovery } = this.dependencies;
    const addresses = discovery.listAddresses(this.camera.remoteDeviceId, getSavedAddress(this.camera));
    if (addresses.length === 0) return;
    const session = new CameraSession(
      this.dependencies,
      { addresses, sharedSecret },
      {
        ...this.handlers,
        onOpen: (address) => {
          cameras.saveAddress(this.camera, address);
          this.handlers.onOpen();
        },
        onEnd: (reason) => this.scheduleRetry(reason),
      },
    );
    this.enterPhase({ name: 'session', session });
  }

  private scheduleRetry(reason: DisconnectReason): void {
    this.enterPhase({ name: 'waiting' });
    this.retryTimer.start(getReconnectDelayMs(this.retryCount), () => {
      this.retryCount += 1;
      void this.connect();
    });
    this.handlers.onDisconnect(reason);
    this.dependencies.discovery.requestRescan();
  }

  private enterPhase(nextPhase: Phase, byeReason: ByeReason | null = null): void {
    const previousPhase = this.phase;
    this.phase = nextPhase;
    this.retryTimer.cancel();
    if (previousPhase.name !== 'session') return;
    previousPhase.session.close(byeReason);
    this.releaseMedia(previousPhase.session.media);
  }

  private releaseMedia(media: CameraMedia): void {
    if (!media.poller.hasPlayedAudio || !this.dependencies.platform.audioSession.requiresOpenStream) {
      media.close();
      return;
    }
    this.closePreviousMedia();
    media.suspend();
    this.previousMedia = media;
  }
}
