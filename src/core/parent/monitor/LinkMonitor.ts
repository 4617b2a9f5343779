import { proxy } from 'valtio/vanilla';
import type { DeviceServices } from '../../device/DeviceServices';
import type { DeviceStatus, MicrophoneState } from '../../models/deviceStatus';
import type { CameraConnection, DisconnectReason } from '../connection/CameraConnection';
import { AudioContinuity } from './AudioContinuity';
import { getCameraStatus, getConnectionHint, type CameraStatus, type ConnectionHint } from './cameraStatus';

const AUDIO_PACKET_TIMEOUT_MS = 5_000;
const PLAYBACK_STALL_TIMEOUT_MS = 3_000;

export interface LinkState {
  status: CameraStatus;
  hint: ConnectionHint | null;
  hasBeenLive: boolean;
  /** The wall-clock time of the last audio before the latest gap, or of the start of monitoring. */
  lostAt: number;
  /** The Baby Device's last report. It is kept, and may be outdated, while the camera is not live. */
  deviceStatus: DeviceStatus | null;
}

/** Derives a camera's status from its audio, and rebuilds a connection that delivers none. */
export class LinkMonitor {
  readonly state = proxy<LinkState>({
    status: 'connecting',
    hint: null,
    hasBeenLive: false,
    lostAt: Date.now(),
    deviceStatus: null,
  });
  readonly continuity = new AudioContinuity(performance.now());
  private disconnectReason: DisconnectReason = null;
  private microphoneState: MicrophoneState = 'active';
  private packetsExpectedSinceMs = 0;
  private stalledSinceMs = Infinity;

  constructor(
    private readonly dependencies: Pick<DeviceServices, 'network' | 'audioSession'>,
    private readonly connection: CameraConnection,
  ) {}

  handleOpen(): void {
    this.packetsExpectedSinceMs = performance.now();
  }

  /** The first status of a session also means that the Baby Device has admitted this parent. */
  handleDeviceStatus(deviceStatus: DeviceStatus): void {
    this.disconnectReason = null;
    this.microphoneState = deviceStatus.microphoneState;
    this.state.deviceStatus = deviceStatus;
  }

  handleDisconnect(reason: DisconnectReason): void {
    this.microphoneState = 'active';
    // A Baby Device that has left its role refuses each retry, and that must not hide the cause.
    if (reason !== null || this.disconnectReason !== 'stopped') this.disconnectReason = reason;
  }

  isPlaybackStalled(nowMs: number): boolean {
    return nowMs - this.stalledSinceMs >= PLAYBACK_STALL_TIMEOUT_MS;
  }

  update(nowMs: number): void {
    const { continuity, connection } = this;
    const hadGap = continuity.gapMs > 0;
    continuity.update(nowMs, {
      progress: connection.openSession?.media.poller.progress ?? null,
      hasMicrophoneFault: this.microphoneState !== 'active',
      isInterrupted: this.dependencies.audioSession.state.isInterrupted,
    });
    if (!hadGap && continuity.gapMs > 0) this.state.lostAt = Math.round(Date.now() - continuity.gapMs);
    this.stalledSinceMs =
      continuity.condition === 'stalled' ? Math.min(this.stalledSinceMs, nowMs) : Infinity;
    if (continuity.condition === 'playing') connection.closePreviousMedia();
    if (continuity.isStable) connection.resetBackoff();
    this.updateState();
    this.rebuildSilentConnection(nowMs);
  }

  private updateState(): void {
    const { state, microphoneState, disconnectReason } = this;
    const { condition, gapMs } = this.continuity;
    const status = getCameraStatus({
      condition,
      gapMs,
      hasBeenLive: state.hasBeenLive,
      microphoneState,
      disconnectReason,
    });
    state.status = status;
    state.hasBeenLive ||= status === 'live';
    const { isOnWifi } = this.dependencies.network.state;
    state.hint = status === 'live' ? null : getConnectionHint(isOnWifi, disconnectReason, state.deviceStatus);
  }

  private rebuildSilentConnection(nowMs: number): void {
    const session = this.connection.openSession;
    if (!session) return;
    if (this.microphoneState !== 'active') this.packetsExpectedSinceMs = nowMs;
    const silentSinceMs = Math.max(
      this.packetsExpectedSinceMs,
      session.media.poller.progress.audioReceivedAtMs,
    );
    if (nowMs - silentSinceMs >= AUDIO_PACKET_TIMEOUT_MS) this.connection.rebuild();
  }
}
