import type { Role } from '../models/role';
import type { Unsubscribe } from './Unsubscribe';

export interface AudioOutput {
  /** The volume at which a camera plays, 0 to 1. */
  volume: number;
  /** The volume at which the alarm plays, 0 to 1. */
  alarmVolume: number;
  route: 'speaker' | 'earpiece' | 'headphones' | 'bluetooth' | 'other';
  /** The system's name for the output device; may be empty. */
  deviceName: string;
}

export interface AudioSession {
  /**
   * True where the system deactivates audio when the last WebRTC stream closes (iOS).
   * Where it is false, stalled playback resumes only after every stream has closed (Android).
   */
  readonly requiresOpenStream: boolean;
  /** Starts or resumes audio and keeps it running. Resolves with false while the system refuses, as in a call. */
  activate(role: Role): Promise<boolean>;
  deactivate(): Promise<void>;
  /** The end of an interruption may never be reported. */
  onInterruptionChange(listener: (isInterrupted: boolean) => void): Unsubscribe;
  getOutput(): Promise<AudioOutput>;
  /**
   * Loops the alarm on the loudspeaker, also in silent mode and without `activate`.
   * A repeated call resumes an alarm that the system stopped, and otherwise changes nothing.
   */
  startAlarm(): Promise<void>;
  stopAlarm(): Promise<void>;
  playChime(): Promise<void>;
}
