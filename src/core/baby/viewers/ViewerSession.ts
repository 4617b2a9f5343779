import { v4 as createUuid } from 'uuid';
import { proxy } from 'valtio/vanilla';
import type { DeviceServices } from '../../device/DeviceServices';
import type { CameraSettings } from '../../models/cameraSettings';
import { ConnectionError, ProtocolError } from '../../protocol/errors';
import type {
  BabyChannel,
  BabyMessage,
  ByeReason,
  ParentMessage,
} from '../../protocol/messages/sessionMessages';
import type { AuthenticatedSession } from '../../protocol/session/respondToSession';
import { HEARTBEAT_INTERVAL_MS } from '../../protocol/timeouts';
import { Timer } from '../../runtime/Timer';
import type { CameraService } from '../camera/CameraService';
import type { ScreenService } from '../ScreenService';
import { ViewerMedia, type MediaSources } from './ViewerMedia';

const HEARTBEAT_TIMEOUT_MS = 3 * HEARTBEAT_INTERVAL_MS;

export interface Viewer {
  sessionId: string;
  /** The id of the PairedParent record. */
  parentId: string;
  parentName: string;
  /** A `reconnecting` viewer has stopped answering, and may still receive media. */
  status: 'connecting' | 'live' | 'reconnecting';
  /** False for a viewer who only listens. */
  isWatching: boolean;
  isTalking: boolean;
}

export interface ViewerSessionDependencies extends Pick<DeviceServices, 'platform' | 'network'> {
  camera: CameraService;
  screen: ScreenService;
  sources: MediaSources;
}

interface SessionHandlers {
  onPremiumChange: (isPremium: boolean) => void;
  /** `reason` is null when the connection dropped. Also called after `close`. */
  onEnd: (reason: ByeReason | null) => void;
}

/** Serves one admitted Parent Device. */
export class ViewerSession {
  readonly viewer: Viewer;
  readonly media: ViewerMedia;
  private readonly channel: BabyChannel;
  private readonly heartbeatTimer = new Timer();

  constructor(
    private readonly dependencies: ViewerSessionDependencies,
    { parent, hello, channel }: AuthenticatedSession,
    private readonly handlers: SessionHandlers,
  ) {
    const { platform, network, sources } = dependencies;
    this.channel = channel;
    this.viewer = proxy({
      sessionId: createUuid(),
      parentId: parent.id,
      parentName: hello.name,
      status: 'connecting',
      isWatching: false,
      isTalking: false,
    });
    this.media = new ViewerMedia(
      { platform, network, sendSignal: (signal) => channel.send(signal) },
      sources,
    );
    void this.receiveMessages().then(handlers.onEnd);
  }

  send(message: BabyMessage): void {
    this.channel.send(message);
  }

  close(reason: ByeReason | null): void {
    this.heartbeatTimer.cancel();
    this.media.close();
    this.channel.close(reason ? { type: 'bye', reason } : undefined);
  }

  private async receiveMessages(): Promise<ByeReason | null> {
    try {
      for (;;) {
        this.recordHeartbeat();
        const message = await this.channel.receive();
        if (message.type === 'bye') return message.reason;
        this.handleMessage(message);
      }
    } catch (error) {
      if (!(error instanceof ConnectionError))
        this.dependencies.platform.logger.logError('serveViewer', error);
      return null;
    } finally {
      this.heartbeatTimer.cancel();
    }
  }

  private recordHeartbeat(): void {
    this.viewer.status = this.media.isConnected ? 'live' : 'connecting';
    this.heartbeatTimer.start(HEARTBEAT_TIMEOUT_MS, () => {
      this.viewer.status = 'reconnecting';
      this.setTalking(false);
    });
  }

  private handleMessage(message: Exclude<ParentMessage, { type: 'bye' }>): void {
    switch (message.type) {
      case 'offer':
      case 'ice':
        this.media.receiveSignal(message);
        break;
      case 'setVideoSubscription':
        this.viewer.isWatching = message.enabled;
        this.media.setVideoSubscription(message);
        break;
      case 'setSettings':
        void this.applySettings(message.requestId, message);
        break;
      case 'setTalkbackEnabled':
        this.setTalking(message.enabled);
        break;
      case 'setNightLightLevel':
        this.dependencies.screen.setNightLightLevel(message.level);
        break;
      case 'setPremiumStatus':
        this.handlers.onPremiumChange(message.premium);
        break;
      case 'hello':
        throw new ProtocolError('hello was received twice');
      case 'heartbeat':
        break;
    }
  }

  private setTalking(isTalking: boolean): void {
    this.viewer.isTalking = isTalking;
    this.media.setTalkbackEnabled(isTalking);
  }

  private async applySettings(requestId: number, settings: CameraSettings): Promise<void> {
    const { camera } = this.dependencies;
    const reason = await camera.applySettings(settings);
    if (reason) this.send({ type: 'settingsError', requestId, reason });
    else this.send({ type: 'settingsState', requestId, ...camera.state.settings });
  }
}
