import { readFileSync } from 'node:fs';
import path from 'node:path';
import { WaveFile } from 'wavefile';
import { z } from 'zod';
import { PROJECT_DIRECTORY } from './expoCli';

const FULL_SCALE_SAMPLE_VALUE = 32_768;

function readSound(fileName: string) {
  const waveFile = new WaveFile(readFileSync(path.join(PROJECT_DIRECTORY, 'assets/sounds', fileName)));
  const { sampleRate } = z.object({ sampleRate: z.number() }).parse(waveFile.fmt);
  const samples = waveFile.getSamples();
  const energy = samples.reduce((sum, sample) => sum + (sample / FULL_SCALE_SAMPLE_VALUE) ** 2, 0);
  return {
    samples,
    durationSeconds: samples.length / sampleRate,
    rmsLevelDbfs: 10 * Math.log10(energy / samples.length),
  };
}

test.each(['alarm.wav', 'chime.wav'])(
  '%s is under the 30 s limit of an iOS notification sound',
  (fileName) => {
    expect(readSound(fileName).durationSeconds).toBeLessThan(30);
  },
);

test('the alarm starts and ends at zero, so that it loops without a click', () => {
  const { samples } = readSound('alarm.wav');

  expect([samples.at(0), samples.at(-1)]).toEqual([0, 0]);
});

test('the alarm is within 6 dB of full scale', () => {
  expect(readSound('alarm.wav').rmsLevelDbfs).toBeGreaterThan(-6);
});

test('the chime is at least 12 dB below the alarm', () => {
  expect(readSound('chime.wav').rmsLevelDbfs).toBeLessThan(readSound('alarm.wav').rmsLevelDbfs - 12);
});
