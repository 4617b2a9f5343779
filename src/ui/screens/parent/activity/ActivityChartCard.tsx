import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_BAR_COUNT, type ActivityBar } from '../../../../core/parent/sound/ActivityChart';
import type { ActivitySummary } from '../../../../core/parent/sound/ActivityLog';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { useFormatters } from '../../../hooks/useFormatters';
import { colors } from '../../../theme/colors';
import { radii, spacing } from '../../../theme/metrics';
import { useLayout } from '../../../theme/useLayout';

const CHART_HEIGHT = 76;
const MIN_BAR_HEIGHT = 8;
/** Merging leaves at least this many bars, so only the first minutes have empty slots. */
const MIN_SLOT_COUNT = MAX_BAR_COUNT / 2;

export function ActivityChartCard({ summary }: { summary: ActivitySummary }): ReactElement {
  const { t } = useTranslation();
  const { formatClockTime } = useFormatters();
  const { isLargeText } = useLayout();
  const { startedAt, bars, barDurationMs } = summary;
  const slotCount = Math.max(bars.length, MIN_SLOT_COUNT);
  const formatAxisTime = (fraction: number): string =>
    formatClockTime(startedAt + fraction * slotCount * barDurationMs);
  return (
    <Card
      accessible
      role="img"
      aria-label={t('activity.chart', { startTime: formatAxisTime(0), endTime: formatAxisTime(1) })}
      style={styles.card}
    >
      <View style={styles.bars}>
        {Array.from({ length: slotCount }, (_, index) => (
          <ChartSlot key={index} bar={bars[index]} />
        ))}
      </View>
      <View style={styles.axis}>
        {(isLargeText ? [0, 1] : [0, 0.5, 1]).map((fraction) => (
          <AppText key={fraction} variant="caption" color="textSecondary">
            {formatAxisTime(fraction)}
          </AppText>
        ))}
      </View>
    </Card>
  );
}

/** A gap is a band of full height, so it differs in shape and stays visible behind a sound in the same slot. */
function ChartSlot({ bar }: { bar: ActivityBar | undefined }): ReactElement {
  return (
    <View style={[styles.slot, bar?.hasGap && styles.gapBand]}>
      <View
        style={[
          styles.bar,
          bar && [styles.quiet, { height: MIN_BAR_HEIGHT + bar.peakLevel * (CHART_HEIGHT - MIN_BAR_HEIGHT) }],
          bar?.hasGap && styles.gap,
          bar?.hasSound && styles.sound,
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  bars: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.xxs, height: CHART_HEIGHT },
  slot: { flex: 1, justifyContent: 'flex-end', maxWidth: 6, borderRadius: radii.full },
  gapBand: { backgroundColor: colors.dangerTint },
  bar: { height: spacing.xxs, borderRadius: radii.full, backgroundColor: colors.border },
  quiet: { backgroundColor: colors.nightSuccess },
  sound: { backgroundColor: colors.accent },
  gap: { backgroundColor: colors.danger },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
});
