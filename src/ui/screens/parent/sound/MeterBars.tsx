import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { METER_SAMPLE_COUNT, type MeterSample } from '../../../../core/parent/sound/SoundMonitor';
import { colors, type ColorName } from '../../../theme/colors';
import { radii, spacing } from '../../../theme/metrics';

const BAR_WIDTH = 4;
/** Keeps a quiet room's bars taller than the dots of missing samples. */
const MIN_LEVEL = 0.01;
const OLDEST_BAR_OPACITY = 0.35;

const VARIANT_COLORS = {
  surface: { quiet: 'success', loud: 'accent', missing: 'selected' },
  night: { quiet: 'nightAccent', loud: 'accent', missing: 'surfaceRaised' },
} satisfies Record<string, { quiet: ColorName; loud: ColorName; missing: ColorName }>;

export interface MeterAppearance {
  barCount?: number;
  height?: number;
  variant?: keyof typeof VARIANT_COLORS;
}

/** The square root makes soft sounds visible. */
function getBarHeight(level: number, maxHeight: number): number {
  return Math.round(BAR_WIDTH + Math.sqrt(Math.max(level, MIN_LEVEL)) * (maxHeight - BAR_WIDTH));
}

/** One bar for each of the last `barCount` samples, the newest on the right. Adjacent text names the status. */
export function MeterBars({
  samples,
  barCount = METER_SAMPLE_COUNT,
  height = 48,
  variant = 'surface',
}: MeterAppearance & { samples: readonly MeterSample[] }): ReactElement {
  const { quiet, loud, missing } = VARIANT_COLORS[variant];
  return (
    <View aria-hidden testID="sound-meter" style={[styles.meter, { height }]}>
      {Array.from({ length: barCount }, (_, index) => {
        const sample = samples[samples.length - barCount + index];
        const sampleColor = sample?.isLoud ? loud : quiet;
        const barStyle = {
          height: sample ? getBarHeight(sample.level, height) : BAR_WIDTH,
          opacity: OLDEST_BAR_OPACITY + ((1 - OLDEST_BAR_OPACITY) * (index + 1)) / barCount,
          backgroundColor: colors[sample ? sampleColor : missing],
        };
        return <View key={index} style={[styles.bar, barStyle]} />;
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.xxs },
  bar: { flexShrink: 1, width: BAR_WIDTH, borderRadius: radii.full },
});
