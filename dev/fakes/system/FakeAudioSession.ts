import type { Role } from '../../../src/core/models/role';
import type { AudioOutput, AudioSession } from '../../../src/core/platform/AudioSession';
import type { Unsubscribe } from '../../../src/core/platform/Unsubscribe';
import type { FakeProcess } from '../FakeProcess';
import { PlatformEvent } from '../PlatformEvent';

export class FakeAudioSession implements AudioSession {
  /** Null while the session is inactive. */
  activeRole: Role | null = null;
  isAlarmPlaying = false;
  chimeCount = 0;
  /** After an interruption has `ended`, playback stays stopped until the app calls `activate`. */
  private interruption: 'none' | 'ongoing' | 'ended' = 'none';
  private isStalled = false;
  private readonly interruptionEvent: PlatformEvent<[boolean]>;

  constructor(
    private readonly process: FakeProcess,
    readonly requiresOpenStream: boolean,
    public output: AudioOutput = { volume: 0.8, alarmVolume: 0.8, route: 'speaker', deviceName: '' },
  ) {
    this.interruptionEvent = new PlatformEvent(process);
    process.onExit(() => {
      void this.deactivate();
      void this.stopAlarm();
    });
  }

  /** Whether received audio is being decoded for the speaker. */
  get isPlaybackRunning(): boolean {
    return this.interruption === 'none' && !this.isStalled;
  }

  async activate(role: Role): Promise<boolean> {
    if (this.interruption === 'ongoing') return false;
    await this.changeState(() => {
      this.activeRole = role;
      this.interruption = 'none';
    });
    return true;
  }

  deactivate(): Promise<void> {
    return this.changeState(() => (this.activeRole = null));
  }

  onInterruptionChange(listener: (isInterrupted: boolean) => void): Unsubscribe {
    return this.interruptionEvent.subscribe(listener);
  }

  getOutput(): Promise<AudioOutput> {
    return Promise.resolve({ ...this.output });
  }

  startAlarm(): Promise<void> {
    return this.changeState(() => (this.isAlarmPlaying = true));
  }

  stopAlarm(): Promise<void> {
    return this.changeState(() => (this.isAlarmPlaying = false));
  }

  playChime(): Promise<void> {
    return this.changeState(() => (this.chimeCount += 1));
  }

  /** Stops playback and the alarm, as a call does. Packets still arrive. */
  beginInterruption({ isReported = true } = {}): void {
    void this.changeState(() => {
      this.interruption = 'ongoing';
      this.isAlarmPlaying = false;
    });
    if (isReported) this.interruptionEvent.emit(true);
  }

  endInterruption({ isReported = true } = {}): void {
    if (this.interruption !== 'ongoing') return;
    this.interruption = 'ended';
    if (isReported) this.interruptionEvent.emit(false);
  }

  /** Stops playback with no event until every peer connection has closed, as a write error does on Android. */
  stallPlayback(): void {
    void this.changeState(() => (this.isStalled = true));
  }

  handleAllStreamsClosed(): void {
    this.isStalled = false;
  }

  private changeState(change: () => void): Promise<void> {
    return this.process.runEffect(() => {
      change();
      this.process.events.emit('mediaChange');
    });
  }
}
