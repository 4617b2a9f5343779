import type { AudioOutput } from '../platform/AudioSession';

const MIN_AUDIBLE_VOLUME = 0.15;

export type OutputWarning = 'volumeLow' | 'externalOutput';

export function isVolumeLow(volume: number): boolean {
  return volume < MIN_AUDIBLE_VOLUME;
}

export function getOutputWarning({ volume, route }: AudioOutput): OutputWarning | null {
  if (isVolumeLow(volume)) return 'volumeLow';
  return route === 'speaker' ? null : 'externalOutput';
}
