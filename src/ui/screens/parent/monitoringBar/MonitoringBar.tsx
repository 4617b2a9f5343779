import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSnapshot } from 'valtio';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { IconBadge } from '../../../components/IconBadge';
import { Spinner } from '../../../components/Spinner';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { useParentServices } from '../../../contexts';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useFormatters } from '../../../hooks/useFormatters';
import { colors, type ColorName } from '../../../theme/colors';
import { layoutStyles } from '../../../theme/layoutStyles';
import { radii, spacing } from '../../../theme/metrics';
import { useLayout } from '../../../theme/useLayout';
import { getCameraStatusText } from '../getCameraStatusText';
import { SoundMeter } from '../sound/SoundMeter';
import { useMonitoredCameras, type MonitoredCamera } from '../useMonitoredCameras';
import { describeCameras, getMonitoringBarText } from './getMonitoringBarText';
import { summarizeMonitoring, type MonitoringSummary } from './summarizeMonitoring';

const REFRESH_INTERVAL_MS = 1_000;
const TITLE_COLORS: Partial<Record<MonitoringSummary['condition'], ColorName>> = {
  fault: 'danger',
  sound: 'accent',
};

interface MonitoringBarProps {
  /** The cameras that the screen shows already. */
  excludedCameraIds?: readonly (string | null)[];
}

/** The most urgent state of the cameras that are monitored off screen. It is hidden when there are none. */
export function MonitoringBar({ excludedCameraIds = [] }: MonitoringBarProps): ReactElement | null {
  const { t } = useTranslation();
  const { monitoring } = useParentServices();
  const { isCompactWidth, isLargeText, isLandscape } = useLayout();
  const isRow = !isLargeText || isLandscape;
  const cameras = useMonitoredCameras().filter(({ id }) => !excludedCameraIds.includes(id));
  const summary = summarizeMonitoring(cameras);
  const isFocused = useIsFocused();
  // A covered screen stays mounted, and its meter would render all night.
  if (!summary || !isFocused) return null;

  return (
    <View
      testID="monitoring-bar"
      style={[styles.bar, isRow && layoutStyles.row, summary.condition === 'fault' && styles.fault]}
    >
      {!isCompactWidth && !isLargeText && <ConditionIndicator {...summary} />}
      <View style={isRow && layoutStyles.fill}>
        <SummaryText summary={summary} />
        <MutedNote cameras={cameras} />
      </View>
      <Button
        label={t('common.stop')}
        aria-label={t('status.bar.stop')}
        variant="scrim"
        isCompact
        onPress={() => monitoring.stopMonitoring(...cameras.map(({ id }) => id))}
      />
    </View>
  );
}

function ConditionIndicator({ condition, cameras: [camera] }: MonitoringSummary): ReactElement {
  const { t } = useTranslation();
  if (condition === 'connecting') return <Spinner color="textSecondary" />;
  if (condition !== 'fault') return <SoundMeter cameraId={camera.id} barCount={7} height={20} />;
  return <IconBadge icon={getCameraStatusText(t, camera.link).icon} tone="danger" size="sm" />;
}

function SummaryText({ summary }: { summary: MonitoringSummary }): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const nowMs = useCurrentTime(REFRESH_INTERVAL_MS);
  const { title, detail } = getMonitoringBarText(t, summary, (timestampMs) =>
    formatDuration(nowMs - timestampMs),
  );
  useAnnouncement(title);
  return (
    <View accessible>
      <AppText variant="control" color={TITLE_COLORS[summary.condition]}>
        {title}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {detail}
      </AppText>
    </View>
  );
}

function MutedNote({ cameras }: { cameras: MonitoredCamera[] }): ReactElement | null {
  const { t } = useTranslation();
  const { areSoundAlertsEnabled } = useSnapshot(useParentServices().alertPreferences.state);
  const phraseKey = areSoundAlertsEnabled ? 'muted' : 'mutedWithoutAlerts';
  const mutedCameras = cameras.filter(({ isMuted }) => isMuted);
  if (mutedCameras.length === 0) return null;
  return (
    <AppText variant="caption" color="accent">
      {mutedCameras.length === cameras.length
        ? t(`status.${phraseKey}`)
        : describeCameras(t, phraseKey, mutedCameras)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: spacing.sm,
    padding: spacing.sm,
    paddingLeft: spacing.lg,
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colors.surfaceRaised,
    backgroundColor: colors.surfaceRaised,
  },
  fault: { borderColor: colors.dangerBorder },
});
