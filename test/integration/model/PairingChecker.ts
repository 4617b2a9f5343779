import type { CameraMonitor } from '../../../src/core/parent/monitor/CameraMonitor';
import type { Pairing } from './createPairings';

// These limits are repeated here on purpose: a wrong constant in the core must fail the check.
const MAX_STALE_STATUS_MS = 2_000;
const MAX_UNALARMED_MS = 10_000;
const SILENCE_MS = 120_000;
const MAX_FREE_CAMERAS = 2;

/** Checks what one parent reports about one camera against what the fakes have played. */
export class PairingChecker {
  private silencedAtMs = -Infinity;
  private notifyingAtMs = -Infinity;

  constructor(readonly pairing: Pairing) {}

  recordSilenceRequest() {
    this.silencedAtMs = performance.now();
  }

  listViolations() {
    const { babyDevice, parentDevice, cameraId } = this.pairing;
    const monitor = parentDevice.parent.monitoring.findMonitor(cameraId);
    const results = {
      'alarms after 10 s without audio': !monitor || this.checkAlarm(monitor),
      'reports neither Live nor Quiet after 2 s without audio': !monitor || this.checkStatus(monitor),
      'receives media only while the viewer indicator lists it': this.checkIndicator(),
      'stays within the plan limit': this.checkPlanLimit(),
    };
    return Object.entries(results)
      .filter(([, hasPassed]) => !hasPassed)
      .map(([invariant]) => ({
        invariant,
        devices: [parentDevice, babyDevice].map(({ app }) => app.profile.state.name),
        status: monitor?.state.link.status,
        timeWithoutAudioMs: this.getTimeWithoutAudioMs(),
      }));
  }

  getReception() {
    return this.pairing.parentDevice.platform.webRtc.getReception(this.pairing.babyDevice.platform);
  }

  private getTimeWithoutAudioMs() {
    return performance.now() - (this.getReception().lastAudioPlayedAtMs ?? -Infinity);
  }

  private checkAlarm({ state: { link, alarm } }: CameraMonitor) {
    const { audioSession, notifier } = this.pairing.parentDevice.platform;
    const nowMs = performance.now();
    if (notifier.displayed.some(({ id }) => id === 'playbackInterrupted')) this.notifyingAtMs = nowMs;
    if (!link.hasBeenLive || this.getTimeWithoutAudioMs() < MAX_UNALARMED_MS) return true;
    const isAlarming = alarm.status === 'ringing' && audioSession.isAlarmPlaying;
    const isSilenced =
      alarm.status === 'silenced' && nowMs - this.silencedAtMs <= SILENCE_MS + MAX_STALE_STATUS_MS;
    // The end of an interruption is judged like any other change of status.
    return isAlarming || isSilenced || nowMs - this.notifyingAtMs <= MAX_STALE_STATUS_MS;
  }

  private checkStatus({ state: { link, sound } }: CameraMonitor) {
    const isLiveOrQuiet = link.status === 'live' || sound.status === 'quiet';
    return !isLiveOrQuiet || this.getTimeWithoutAudioMs() < MAX_STALE_STATUS_MS;
  }

  private checkIndicator() {
    const { babyDevice, parentDevice } = this.pairing;
    const { isAudioFlowing, isVideoFlowing } = this.getReception();
    if (!isAudioFlowing && !isVideoFlowing) return true;
    const { name } = parentDevice.app.profile.state;
    return babyDevice.baby.viewers.state.viewers.some(({ parentName }) => parentName === name);
  }

  private checkPlanLimit() {
    const { webRtc, premiumStore } = this.pairing.parentDevice.platform;
    const transceivers = webRtc.listOpenTransceivers();
    const audioStreamCount = transceivers.filter(({ receiver }) => receiver.audioPackets.isRising).length;
    return premiumStore.isOwned || audioStreamCount <= MAX_FREE_CAMERAS;
  }
}
