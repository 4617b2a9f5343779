import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ActivitySummary } from '../../../../core/parent/sound/ActivityLog';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { useFormatters } from '../../../hooks/useFormatters';
import { spacing } from '../../../theme/metrics';

export function ActivityTotals({ summary }: { summary: ActivitySummary }): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  return (
    <View style={styles.totals}>
      <TotalCard label={t('activity.longestQuiet')} value={formatDuration(summary.longestQuietMs)} />
      <View style={[styles.totals, styles.pair]}>
        <TotalCard label={t('activity.sounds')} value={String(summary.soundCount)} />
        <TotalCard label={t('activity.gap.title')} value={formatDuration(summary.totalGapMs)} />
      </View>
    </View>
  );
}

function TotalCard({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Card accessible style={styles.card}>
      <AppText variant="title">{value}</AppText>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  totals: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  // Wraps as one, so that no card is left alone on the second line.
  pair: { flexGrow: 2, maxWidth: '100%' },
  card: { flexGrow: 1, gap: 0, maxWidth: '100%', paddingVertical: spacing.md },
});
