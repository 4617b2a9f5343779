import { proxy, ref } from 'valtio/vanilla';
import type { AlertPreferences } from '../../models/alertPreferences';
import { SILENCE_LEVEL_DB } from '../../models/soundLevel';
import type { Ref } from '../../runtime/Ref';
import type { LinkMonitor } from '../monitor/LinkMonitor';
import { ActivityLog } from './ActivityLog';
import { SoundDetector } from './SoundDetector';

const STALE_LEVEL_MS = 1_250;
/** The detector counts levels, not time, so it would hold a sound across an outage or Talk of any length. */
const MAX_SOUND_HOLD_MS = 15_000;
const METER_RANGE_DB = 30;
export const METER_SAMPLE_COUNT = 48;

/** `quiet` needs live audio and recent levels. Without them the status is `unknown`. */
export type SoundStatus = 'unknown' | 'quiet' | 'sound';

export interface SoundState {
  status: SoundStatus;
  /** The wall-clock time at which `status` last changed. */
  changedAt: number;
  /** The wall-clock time at which the last sound ended. */
  lastSoundAt: number | null;
}

export interface MeterSample {
  /** The level above the room's own noise, 0 to 1. */
  level: number;
  isLoud: boolean;
}

/** Turns a camera's levels into its sound status, its meter and its activity log. */
export class SoundMonitor {
  readonly state = proxy<SoundState>({ status: 'unknown', changedAt: Date.now(), lastSoundAt: null });
  /** The most recent samples, oldest first. It is empty while no levels arrive. */
  readonly meter = proxy<{ samples: Ref<readonly MeterSample[]> }>({ samples: ref([]) });
  readonly activity = new ActivityLog(Date.now());
  private readonly detector = new SoundDetector();
  private lastLevelAtMs = -Infinity;
  private lastLoudLevelAtMs = -Infinity;
  private isSoundDetected = false;

  constructor(private readonly preferences: Readonly<AlertPreferences>) {}

  /** "Hear only on sound" silences a room only while it is proven to be quiet. */
  get isGateClosed(): boolean {
    return this.preferences.isSoundGateEnabled && this.state.status === 'quiet';
  }

  addLevel(levelDb: number | null): void {
    if (levelDb === null || levelDb <= SILENCE_LEVEL_DB) return;
    const reading = this.detector.addLevel(levelDb, this.preferences.sensitivity);
    const sample = {
      level: Math.min(1, reading.levelAboveFloorDb / METER_RANGE_DB),
      isLoud: reading.isAboveThreshold,
    };
    this.lastLevelAtMs = performance.now();
    if (sample.isLoud) this.lastLoudLevelAtMs = this.lastLevelAtMs;
    this.isSoundDetected = reading.isSound;
    this.meter.samples = ref([...this.meter.samples, sample].slice(-METER_SAMPLE_COUNT));
  }

  update(nowMs: number, link: LinkMonitor): void {
    const hasRecentLevel = nowMs - this.lastLevelAtMs < STALE_LEVEL_MS;
    const isSound = this.isSoundDetected && nowMs - this.lastLoudLevelAtMs < MAX_SOUND_HOLD_MS;
    const isLive = link.state.status === 'live';
    if (!hasRecentLevel && this.meter.samples.length > 0) this.meter.samples = ref([]);
    if (hasRecentLevel && isSound) this.setStatus('sound');
    else this.setStatus(hasRecentLevel && isLive ? 'quiet' : 'unknown');

    if (isLive) {
      this.activity.record(Date.now(), isSound ? 'sound' : 'quiet', this.meter.samples.at(-1)?.level ?? 0);
    } else if (link.state.hasBeenLive) {
      // A gap begins at the last audio, which precedes its detection.
      this.activity.record(Date.now() - link.continuity.gapMs, 'gap', 0);
      this.activity.record(Date.now(), 'gap', 0);
    }
  }

  private setStatus(status: SoundStatus): void {
    if (status === this.state.status) return;
    if (this.state.status === 'sound') this.state.lastSoundAt = Date.now();
    this.state.status = status;
    this.state.changedAt = Date.now();
  }
}
