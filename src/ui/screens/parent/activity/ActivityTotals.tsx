import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ActivitySummary } from '../../../../core/parent/sound/ActivityLog';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { useFormatters } from '../../../hooks/useFormatters';
import { spacing } from '../../../theme/metrics';
import { useLayout } from '../../../theme/useLayout';

export function ActivityTotals({ summary }: { summary: ActivitySummary }): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const { isCompactWidth, isLargeText } = useLayout();
  return (
    <View style={styles.totals}>
      <TotalCard
        label={t('activity.longestQuiet')}
        value={formatDuration(summary.longestQuietMs)}
        isFullWidth={isCompactWidth || isLargeText}
      />

      <TotalCard label={t('activity.sounds')} value={String(summary.soundCount)} />
      <TotalCard label={t('activity.gap.title')} value={formatDuration(summary.totalGapMs)} />
    </View>
  );
}

interface TotalCardProps {
  label: string;
  value: string;
  isFullWidth?: boolean;
}

function TotalCard({ label, value, isFullWidth }: TotalCardProps): ReactElement {
  return (
    <Card accessible style={[styles.card, isFullWidth && styles.fullWidth]}>
      <AppText variant="title">{value}</AppText>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  totals: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  fullWidth: { width: '100%' },
  card: { flexGrow: 1, gap: 0, maxWidth: '100%', paddingVertical: spacing.md },
});
