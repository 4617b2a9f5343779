import { proxy } from 'valtio/vanilla';
import type { DeviceServices } from '../../device/DeviceServices';
import type { CameraConnection } from '../connection/CameraConnection';

/** The camera is not heard during Talk, so a press that is never released must not last. */
const MAX_TALK_DURATION_MS = 60_000;
/** The parent's voice reaches the Baby Device's microphone for this long after Talk ends. */
const ECHO_DURATION_MS = 1_000;

type Dependencies = Pick<DeviceServices, 'events' | 'permissions' | 'lifecycle'>;

/** Sends the parent's voice to one camera while Talk is held. */
export class Talkback {
  readonly state = proxy({ isTalking: false });
  private startedAtMs = 0;
  private endedAtMs = -Infinity;

  constructor(
    private readonly dependencies: Dependencies,
    private readonly connection: CameraConnection,
  ) {}

  /** A press that raises the permission prompt does not talk, because the prompt ends the press. */
  async start(): Promise<void> {
    const { events, permissions } = this.dependencies;
    if (permissions.state.statuses.microphone !== 'granted') {
      const status = await permissions.request('microphone');
      if (status !== 'granted') events.emit('notice', { type: 'talkbackFailed', reason: 'permissionDenied' });
      return;
    }
    const session = this.connection.openSession;
    if (!session || this.state.isTalking) return;
    this.state.isTalking = true;
    this.startedAtMs = performance.now();
    session.send({ type: 'setTalkbackEnabled', enabled: true });
    const isSending = await session.media.setTalkbackEnabled(true);
    if (isSending || session !== this.connection.openSession) return;
    this.stop();
    events.emit('notice', { type: 'talkbackFailed', reason: 'microphoneUnavailable' });
  }

  stop(): void {
    if (!this.state.isTalking) return;
    this.state.isTalking = false;
    this.endedAtMs = performance.now();
    const session = this.connection.openSession;
    session?.send({ type: 'setTalkbackEnabled', enabled: false });
    void session?.media.setTalkbackEnabled(false);
  }

  /** True while the Baby Device's levels may hold the parent's own voice. */
  isEchoExpected(nowMs: number): boolean {
    return this.state.isTalking || nowMs - this.endedAtMs < ECHO_DURATION_MS;
  }

  update(nowMs: number, isLive: boolean): void {
    const hasTimedOut = nowMs - this.startedAtMs >= MAX_TALK_DURATION_MS;
    if (!isLive || hasTimedOut || !this.dependencies.lifecycle.state.isForeground) this.stop();
  }
}
