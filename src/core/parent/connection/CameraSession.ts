import type { DeviceServices } from '../../device/DeviceServices';
import type { SocketAddress } from '../../platform/Transport';
import { ConnectionError, RejectionError, type RejectionCode } from '../../protocol/errors';
import type {
  BabyMessage,
  ByeReason,
  ParentChannel,
  ParentMessage,
} from '../../protocol/messages/sessionMessages';
import { initiateSession, type OpenedSession } from '../../protocol/session/initiateSession';
import { HEARTBEAT_INTERVAL_MS } from '../../protocol/timeouts';
import { DisposableGroup } from '../../runtime/DisposableGroup';
import { CameraMedia } from './CameraMedia';

/** Null means that the connection failed or dropped with no message. */
export type SessionEndReason = ByeReason | RejectionCode | null;

/** A message about the Baby Device's state. */
export type CameraReport = Exclude<BabyMessage, { type: 'answer' | 'ice' | 'bye' }>;

export type CameraSessionDependencies = Pick<DeviceServices, 'platform' | 'profile' | 'network'>;

interface SessionTarget {
  addresses: readonly SocketAddress[];
  sharedSecret: Uint8Array;
}

/** None of these is called after `close`. */
interface SessionHandlers {
  onOpen: (address: SocketAddress) => void;
  onReport: (report: CameraReport) => void;
  onMediaChange: () => void;
  onEnd: (reason: SessionEndReason) => void;
}

/** One attempt to connect to a camera: the encrypted channel, and the media that it negotiates. */
export class CameraSession {
  /** Closed by the session's owner, which may keep it open for longer than the channel. */
  readonly media: CameraMedia;
  private readonly abortController = new AbortController();
  private readonly disposables = new DisposableGroup();
  /** Messages from before the handshake ended. The offer is created during the handshake, and waits here. */
  private readonly queuedMessages: ParentMessage[] = [];
  private channel: ParentChannel | null = null;

  constructor(
    private readonly dependencies: CameraSessionDependencies,
    target: SessionTarget,
    private readonly handlers: SessionHandlers,
  ) {
    const { platform, network } = dependencies;
    this.media = new CameraMedia({
      platform,
      network,
      capture: platform.capture,
      sendSignal: (signal) => this.send(signal),
      onMediaChange: handlers.onMediaChange,
    });
    void this.runSession(target).then((reason) => {
      if (!this.isClosed()) handlers.onEnd(reason);
    });
  }

  get isOpen(): boolean {
    return this.channel !== null;
  }

  send(message: ParentMessage): void {
    if (this.channel) this.channel.send(message);
    else this.queuedMessages.push(message);
  }

  /** Without a `reason`, the Baby Device keeps this parent's slot for a reconnect. */
  close(reason: ByeReason | null): void {
    this.disposables.dispose();
    this.channel?.close(reason ? { type: 'bye', reason } : undefined);
    this.abortController.abort();
  }

  private isClosed(): boolean {
    return this.abortController.signal.aborted;
  }

  private async runSession(target: SessionTarget): Promise<SessionEndReason> {
    const { transport, logger } = this.dependencies.platform;
    try {
      const opened = await initiateSession({ ...target, transport, signal: this.abortController.signal });
      if (this.isClosed()) return null;
      this.startChannel(opened);
      return await this.receiveMessages(opened.channel);
    } catch (error) {
      if (!(error instanceof ConnectionError)) logger.logError('runSession', error);
      return error instanceof RejectionError ? error.code : null;
    }
  }

  private startChannel({ channel, address }: OpenedSession): void {
    const { deviceId, name, premium } = this.dependencies.profile.state;
    this.channel = channel;
    channel.send({ type: 'hello', deviceId, name, premium });
    for (const message of this.queuedMessages.splice(0)) channel.send(message);
    this.handlers.onOpen(address);
    this.disposables.addInterval(() => channel.send({ type: 'heartbeat' }), HEARTBEAT_INTERVAL_MS);
  }

  private async receiveMessages(channel: ParentChannel): Promise<ByeReason | null> {
    for (;;) {
      const message = await channel.receive();
      if (this.isClosed()) return null;
      if (message.type === 'bye') return message.reason;
      if (message.type === 'answer' || message.type === 'ice') this.media.receiveSignal(message);
      else this.handlers.onReport(message);
    }
  }
}
