import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useFormatters } from '../../../hooks/useFormatters';
import { layoutStyles } from '../../../theme/layoutStyles';
import { spacing } from '../../../theme/metrics';
import { useLayout } from '../../../theme/useLayout';
import { StopCameraButton } from './StopCameraButton';
import { useAlarms } from './useAlarms';

const COUNTDOWN_INTERVAL_MS = 1_000;
/** The screen has its controls back, so this list must leave it most of the window. */
const MAX_HEIGHT_FRACTION = 0.25;
/** A Stop button can appear where Silence was, and must not receive the second press of a double tap. */
const STOP_ENABLE_DELAY_MS = 600;

export function SilencedAlarms({ hasButtons }: { hasButtons: boolean }): ReactElement {
  const { t } = useTranslation();
  const { formatCountdown } = useFormatters();
  const { height, isLargeText } = useLayout();
  const nowMs = useCurrentTime(COUNTDOWN_INTERVAL_MS);
  const { alarms } = useAlarms();
  const [isStopEnabled, setIsStopEnabled] = useState(false);

  useEffect(() => {
    const timeout = setTimeout(() => setIsStopEnabled(true), STOP_ENABLE_DELAY_MS);
    return () => clearTimeout(timeout);
  }, []);

  return (
    <ScrollView
      alwaysBounceVertical={false}
      indicatorStyle="white"
      style={hasButtons && { maxHeight: height * MAX_HEIGHT_FRACTION }}
      contentContainerStyle={[layoutStyles.column, styles.content]}
    >
      {alarms.map((alarm) => (
        <View key={alarm.cameraId} style={isLargeText ? styles.stacked : layoutStyles.row}>
          <View accessible style={!isLargeText && layoutStyles.fill}>
            <AppText variant="control">{t('alarm.title', { name: alarm.cameraName })}</AppText>
            <AppText variant="detail" color="textSecondary">
              {t('alarm.silenced', { countdown: formatCountdown(alarm.silencedUntil - nowMs) })}
            </AppText>
          </View>
          {hasButtons && (
            <View style={!isLargeText && styles.button}>
              <StopCameraButton alarm={alarm} variant="scrim" hasShortLabel disabled={!isStopEnabled} />
            </View>
          )}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.screen, paddingVertical: spacing.lg },
  stacked: { gap: spacing.sm },
  button: { maxWidth: '45%' },
});
