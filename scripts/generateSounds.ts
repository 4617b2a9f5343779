import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { WaveFile } from 'wavefile';

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/sounds');
const SAMPLE_RATE_HZ = 16_000;
const MAX_SAMPLE_VALUE = 32_767;

// A notification plays the file once, so the file repeats the pattern. iOS rejects 30 seconds or more.
const ALARM_DURATION_SECONDS = 16;
const ALARM_PATTERN_SECONDS = 2;
const ALARM_PULSE_INTERVAL_SECONDS = 0.28;
const ALARM_PULSE_SECONDS = 0.24;
const ALARM_PULSE_FREQUENCIES_HZ = [1_040, 780, 1_040, 780, 1_040, 780];
const ALARM_HARMONICS = [1, 3, 5];
const ALARM_PEAK_AMPLITUDE = 0.95;

const CHIME_DURATION_SECONDS = 1.6;
const CHIME_DECAY_SECONDS = 0.3;
const CHIME_NOTES = [
  { startSeconds: 0, frequencyHz: 659.26 },
  { startSeconds: 0.22, frequencyHz: 987.77 },
];
const CHIME_PEAK_AMPLITUDE = 0.5;

const FADE_SECONDS = 0.01;

function getSineSample(frequencyHz: number, timeSeconds: number): number {
  return Math.sin(2 * Math.PI * frequencyHz * timeSeconds);
}

/** Fades in and out to prevent clicks, and returns 0 outside 0 to `durationSeconds`. */
function getFadeGain(timeSeconds: number, durationSeconds: number): number {
  const distanceToEdgeSeconds = Math.min(timeSeconds, durationSeconds - timeSeconds);
  return Math.max(0, Math.min(1, distanceToEdgeSeconds / FADE_SECONDS));
}

/** Two alternating square-wave tones. Every harmonic is above 700 Hz, because a phone speaker has little bass. */
function getAlarmSample(timeSeconds: number): number {
  const patternSeconds = timeSeconds % ALARM_PATTERN_SECONDS;
  const frequencyHz = ALARM_PULSE_FREQUENCIES_HZ[Math.floor(patternSeconds / ALARM_PULSE_INTERVAL_SECONDS)];
  if (frequencyHz === undefined) return 0;

  const pulseSeconds = patternSeconds % ALARM_PULSE_INTERVAL_SECONDS;
  const squareWaveSample = ALARM_HARMONICS.reduce(
    (sum, harmonic) => sum + getSineSample(harmonic * frequencyHz, pulseSeconds) / harmonic,
    0,
  );
  return squareWaveSample * getFadeGain(pulseSeconds, ALARM_PULSE_SECONDS);
}

/** Two rising sine notes with a weak second harmonic and an exponential decay. */
function getChimeSample(timeSeconds: number): number {
  return CHIME_NOTES.reduce((sum, { startSeconds, frequencyHz }) => {
    const noteSeconds = timeSeconds - startSeconds;
    const tone = getSineSample(frequencyHz, noteSeconds) + 0.2 * getSineSample(2 * frequencyHz, noteSeconds);
    const fadeGain = getFadeGain(noteSeconds, CHIME_DURATION_SECONDS - startSeconds);
    return sum + tone * fadeGain * Math.exp(-noteSeconds / CHIME_DECAY_SECONDS);
  }, 0);
}

function writeSound(
  fileName: string,
  getSample: (timeSeconds: number) => number,
  durationSeconds: number,
  peakAmplitude: number,
): void {
  const samples = Array.from({ length: durationSeconds * SAMPLE_RATE_HZ }, (_, index) =>
    getSample(index / SAMPLE_RATE_HZ),
  );
  const maxMagnitude = samples.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 0);
  const gain = (peakAmplitude * MAX_SAMPLE_VALUE) / maxMagnitude;
  const pcmSamples = samples.map((sample) => Math.round(sample * gain));

  const waveFile = new WaveFile();
  waveFile.fromScratch(1, SAMPLE_RATE_HZ, '16', pcmSamples);
  writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), waveFile.toBuffer());
}

writeSound('alarm.wav', getAlarmSample, ALARM_DURATION_SECONDS, ALARM_PEAK_AMPLITUDE);
writeSound('chime.wav', getChimeSample, CHIME_DURATION_SECONDS, CHIME_PEAK_AMPLITUDE);
