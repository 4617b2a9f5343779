import BellRing from 'lucide-react-native/icons/bell-ring';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { useParentServices } from '../../../contexts';
import { colors } from '../../../theme/colors';
import { layoutStyles } from '../../../theme/layoutStyles';
import { iconSizes, radii, sizes, spacing } from '../../../theme/metrics';
import { useLayout } from '../../../theme/useLayout';
import { StopCameraButton } from './StopCameraButton';
import { useAlarms } from './useAlarms';

/** Keeps the camera name and the cause above the buttons. */
const MAX_TEXT_SCALE = 1.4;

export function RingingAlarms({ hasButtons }: { hasButtons: boolean }): ReactElement {
  const { t } = useTranslation();
  const { monitoring } = useParentServices();
  const { isCompactHeight, isLargeText } = useLayout();
  const { title, alarms } = useAlarms();
  const [firstAlarm] = alarms;
  const isStopPinned = alarms.length === 1 && !isLargeText;
  useAnnouncement(title);
  // An open keyboard would cover the panel.
  useEffect(() => Keyboard.dismiss(), []);

  function silenceAlarms(): void {
    for (const { alarm } of monitoring.listMonitors()) alarm.silence();
  }

  return (
    <>
      <ScrollView
        alwaysBounceVertical={false}
        indicatorStyle="white"
        contentContainerStyle={[layoutStyles.column, styles.content]}
      >
        <View accessible role="alert" style={layoutStyles.row}>
          {!isLargeText && <AlarmIcon />}
          <AppText
            variant={isCompactHeight ? 'headline' : 'title'}
            maxFontSizeMultiplier={MAX_TEXT_SCALE}
            style={layoutStyles.fill}
          >
            {title}
          </AppText>
        </View>
        {alarms.map((alarm) => (
          <View key={alarm.cameraId} style={styles.alarm}>
            {alarms.length > 1 && <AppText variant="bodyStrong">{alarm.cameraName}</AppText>}
            <AppText
              variant={isCompactHeight || !isStopPinned ? 'detail' : 'body'}
              color="textSecondary"
              maxFontSizeMultiplier={MAX_TEXT_SCALE}
            >
              {alarm.message}
            </AppText>
            {hasButtons && !isStopPinned && <StopCameraButton alarm={alarm} variant="scrim" />}
          </View>
        ))}
      </ScrollView>
      {hasButtons && (
        <View style={[layoutStyles.column, styles.buttons]}>
          <Button variant="danger" label={t('alarm.silence')} onPress={silenceAlarms} />
          {isStopPinned && firstAlarm && <StopCameraButton alarm={firstAlarm} variant="plain" />}
        </View>
      )}
    </>
  );
}

function AlarmIcon(): ReactElement {
  return (
    <View style={styles.halo}>
      <View style={[layoutStyles.center, styles.icon]}>
        <Icon icon={BellRing} color="onDanger" size={iconSizes.lg} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.lg,
    paddingBottom: spacing.md,
  },
  alarm: { alignItems: 'flex-start', gap: spacing.xs },
  buttons: {
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  halo: { marginLeft: -6, padding: 6, borderRadius: radii.full, backgroundColor: colors.dangerTint },
  icon: {
    width: sizes.minTouchTarget,
    height: sizes.minTouchTarget,
    borderRadius: radii.full,
    backgroundColor: colors.danger,
  },
});
