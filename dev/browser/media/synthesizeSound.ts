export type SoundName = 'roomNoise' | 'cry' | 'voice';

const LOOP_DURATION_SECONDS = 1.5;
/** Keeps the pauses between bursts above digital silence. */
const BACKGROUND_NOISE_AMPLITUDE = 0.01;
const HARMONIC_AMPLITUDES = [1, 0.6, 0.35, 0.15];
/** The part of each burst period that is voiced. */
const DUTY_CYCLE = 0.8;

const VOCAL_SOUNDS = {
  cry: { basePitchHz: 400, pitchRiseHz: 130, periodSeconds: LOOP_DURATION_SECONDS },
  voice: { basePitchHz: 170, pitchRiseHz: 30, periodSeconds: LOOP_DURATION_SECONDS / 4 },
};

/** Returns one sample of a harmonic burst whose pitch and loudness rise and fall. */
function getVocalSample(name: keyof typeof VOCAL_SOUNDS, timeSeconds: number): number {
  const { basePitchHz, pitchRiseHz, periodSeconds } = VOCAL_SOUNDS[name];
  const burstSeconds = periodSeconds * DUTY_CYCLE;
  const offsetSeconds = timeSeconds % periodSeconds;
  if (offsetSeconds > burstSeconds) return 0;
  const angle = (Math.PI * offsetSeconds) / burstSeconds;
  // The integral of the pitch, basePitchHz + pitchRiseHz * sin(angle).
  const cycleCount =
    basePitchHz * offsetSeconds + (pitchRiseHz * burstSeconds * (1 - Math.cos(angle))) / Math.PI;
  const waveform = HARMONIC_AMPLITUDES.reduce(
    (sum, amplitude, index) => sum + amplitude * Math.sin(2 * Math.PI * cycleCount * (index + 1)),
    0,
  );
  return waveform * Math.sin(angle);
}

/** Returns a loop of samples whose mean square is 1. */
export function synthesizeSound(name: SoundName, sampleRateHz: number): Float32Array<ArrayBuffer> {
  const samples = new Float32Array(LOOP_DURATION_SECONDS * sampleRateHz).map((_, index) => {
    const noise = (2 * Math.random() - 1) * BACKGROUND_NOISE_AMPLITUDE;
    return name === 'roomNoise' ? noise : noise + getVocalSample(name, index / sampleRateHz);
  });
  const rootMeanSquare = Math.sqrt(samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length);
  return samples.map((sample) => sample / rootMeanSquare);
}
