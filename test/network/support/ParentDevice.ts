import { isDeepStrictEqual } from 'node:util';
import type { CameraStatus } from '../../../src/core/parent/monitor/cameraStatus';
import { Device } from './Device';
import type { Host } from './Host';
import type { ParentReport } from './ParentReport';

export interface ParentOptions {
  name?: string;
  plan?: 'free' | 'premium';
}

type Transition = CameraStatus | 'alarmStarted' | 'alarmStopped';

/** Drives a process that runs the real Parent core. */
export class ParentDevice extends Device {
  private liveReportIndex = 0;

  constructor(host: Host, { name = 'Bedroom phone', plan = 'free' }: ParentOptions) {
    super(host, 'test/network/support/runParent.ts', [host.directory, name, plan]);
  }

  getState() {
    return this.listReports().at(-1);
  }

  waitForDiscoveredDevice() {
    return this.process.waitUntil('a discovered device', () => this.getState()?.discoveredDevices[0]);
  }

  async pairWithPin(pin: string) {
    await this.waitForDiscoveredDevice();
    this.process.writeLine(`pair ${pin}`);
    await this.waitForState({ pairedCameraCount: 1 });
  }

  /** Opens Single View, and resolves when it is live. */
  async watchCamera() {
    this.process.writeLine('watch');
    await this.waitUntilLive();
    this.liveReportIndex = this.listReports().length - 1;
  }

  async waitForState(expected: Partial<ParentReport>) {
    await this.process.waitUntil(JSON.stringify(expected), () => {
      const report = this.getState();
      return isDeepStrictEqual({ ...report }, { ...report, ...expected });
    });
  }

  waitForAlarm() {
    return this.waitForState({ isAlarmPlaying: true });
  }

  /** Resolves when sound and video play, and the alarm does not. */
  waitUntilLive() {
    return this.waitForState({ status: 'live', videoStatus: 'playing', isAlarmPlaying: false });
  }

  /** Lists every change of the camera's status and of the alarm since `watchCamera` resolved. */
  listTransitions() {
    const transitions: Transition[] = [];
    const [liveReport, ...reports] = this.listReports().slice(this.liveReportIndex);
    let previous = liveReport;
    for (const report of reports) {
      const { status, isAlarmPlaying } = report;
      if (!status) throw new Error('the camera is no longer monitored');
      if (status !== previous?.status) transitions.push(status);
      if (isAlarmPlaying !== previous?.isAlarmPlaying)
        transitions.push(isAlarmPlaying ? 'alarmStarted' : 'alarmStopped');
      previous = report;
    }
    return transitions;
  }

  /** For a gap so close to the alarm's 10 s that the computer's speed decides whether it rings. */
  listStatuses() {
    return this.listTransitions().filter((transition) => !transition.startsWith('alarm'));
  }

  private listReports() {
    return this.process.outputLines.map((line) => JSON.parse(line) as ParentReport);
  }
}
