import { proxy, subscribe } from 'valtio/vanilla';
import type { Platform } from '../../platform/Platform';
import { DisposableGroup } from '../../runtime/DisposableGroup';
import { logRejection } from '../../runtime/logRejection';
import { Timer } from '../../runtime/Timer';
import type { MonitoringService } from '../MonitoringService';

const REPEAT_INTERVAL_MS = 2_000;
const TEST_DURATION_MS = 6_000;

/** Plays the alarm, with vibration, while any camera's alarm rings or the user tests it. */
export class AlarmPlayer {
  /** `hasFailed` is true while the alarm should play and the system has not started it. */
  readonly state = proxy({ isTesting: false, hasFailed: false });
  private readonly disposables = new DisposableGroup();
  private readonly repeatTimer = new Timer();
  private readonly testTimer = new Timer();
  private isPlaying = false;

  constructor(
    private readonly platform: Pick<Platform, 'audioSession' | 'haptics' | 'logger'>,
    monitoring: MonitoringService,
  ) {
    const updatePlayback = (): void => {
      const isRinging = monitoring.state.monitors.some(({ alarm }) => alarm.status === 'ringing');
      this.setPlaying(isRinging || this.state.isTesting);
    };
    this.disposables.add(subscribe(monitoring.state, updatePlayback), subscribe(this.state, updatePlayback));
  }

  startTest(): void {
    this.state.isTesting = true;
    this.testTimer.start(TEST_DURATION_MS, () => this.stopTest());
  }

  stopTest(): void {
    this.state.isTesting = false;
    this.testTimer.cancel();
  }

  dispose(): void {
    this.disposables.dispose();
    this.stopTest();
    this.setPlaying(false);
  }

  private setPlaying(isPlaying: boolean): void {
    if (isPlaying === this.isPlaying) return;
    this.isPlaying = isPlaying;
    if (isPlaying) {
      this.repeatAlarm();
      return;
    }
    this.repeatTimer.cancel();
    this.state.hasFailed = false;
    logRejection(this.platform.logger, 'stopAlarm', this.platform.audioSession.stopAlarm());
  }

  /** Starting again resumes an alarm that a call stopped or the system refused. */
  private repeatAlarm(): void {
    const { audioSession, haptics, logger } = this.platform;
    let hasStarted = false;
    this.repeatTimer.start(REPEAT_INTERVAL_MS, () => {
      this.state.hasFailed = !hasStarted;
      this.repeatAlarm();
    });
    const result = audioSession.startAlarm().then(() => (hasStarted = true));
    logRejection(logger, 'startAlarm', result);
    haptics.vibrate();
  }
}
