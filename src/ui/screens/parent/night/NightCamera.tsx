import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { StatusDot } from '../../../components/StatusDot';
import { useFormatters } from '../../../hooks/useFormatters';
import type { ColorName } from '../../../theme/colors';
import { spacing } from '../../../theme/metrics';
import { getCameraStatusText } from '../getCameraStatusText';
import { SoundMeter } from '../sound/SoundMeter';
import { useMutedLabel } from '../sound/useMutedLabel';
import type { MonitoredCamera } from '../useMonitoredCameras';
import { useMonitorState } from '../useMonitorState';
import { NightLabel } from './NightLabel';

const WIDTH = 264;
/** Keeps two cameras side by side in landscape. */
const MAX_WIDTH_SCALE = 1.25;
const METER_BAR_COUNT = 36;

const TITLE_COLORS = {
  quiet: 'nightAccent',
  unknown: 'nightAccent',
  sound: 'accent',
  notHeard: 'nightDanger',
} satisfies Record<string, ColorName>;

export function NightCamera({
  camera,
  isCompact,
}: {
  camera: MonitoredCamera;
  isCompact: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const mutedLabel = useMutedLabel(camera.id);
  const isLive = camera.link.status === 'live';
  const condition = isLive ? camera.sound.status : 'notHeard';
  const statusText = getCameraStatusText(t, camera.link);
  return (
    <View
      accessible
      style={[
        styles.camera,
        { width: WIDTH * Math.min(fontScale, MAX_WIDTH_SCALE) },
        !isCompact && styles.spacious,
      ]}
    >
      <AppText color={TITLE_COLORS[condition]} align="center">
        {t(`night.camera.${condition}`, { name: camera.name })}
      </AppText>
      <SoundMeter
        cameraId={camera.id}
        variant="night"
        barCount={METER_BAR_COUNT}
        height={isCompact ? 24 : 48}
      />
      <View style={styles.details}>
        {isLive && <StatusDot color="nightSuccess" />}
        {isLive && !camera.isMuted && <NightLabel text={t('status.listening')} />}
        {!isLive && <NightLabel icon={statusText.icon} text={statusText.title} color="nightDanger" />}
        {mutedLabel !== null && <NightLabel icon={VolumeX} text={mutedLabel} />}
        {isLive && <NightBattery cameraId={camera.id} />}
      </View>
    </View>
  );
}

function NightBattery({ cameraId }: { cameraId: string }): ReactElement | null {
  const { formatPercent } = useFormatters();
  const status = useMonitorState(cameraId)?.link.deviceStatus;
  if (!status || status.batteryLevel === null) return null;
  return (
    <NightLabel
      icon={status.isCharging ? BatteryCharging : BatteryMedium}
      text={formatPercent(status.batteryLevel)}
    />
  );
}

const styles = StyleSheet.create({
  camera: { maxWidth: '100%', gap: spacing.xs },
  spacious: { gap: spacing.xl },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
});
