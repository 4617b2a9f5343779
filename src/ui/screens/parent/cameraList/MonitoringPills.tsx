import AudioLines from 'lucide-react-native/icons/audio-lines';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Pill } from '../../../components/Pill';
import { spacing } from '../../../theme/metrics';
import { BatteryPill } from '../BatteryPill';
import { getCameraStatusText } from '../getCameraStatusText';
import { useMutedLabel } from '../sound/useMutedLabel';
import { useMonitorState } from '../useMonitorState';

export function MonitoringPills({ cameraId }: { cameraId: string }): ReactElement | null {
  const { t } = useTranslation();
  const monitor = useMonitorState(cameraId);
  const mutedLabel = useMutedLabel(cameraId);
  const isMuted = mutedLabel !== null;
  if (!monitor && !isMuted) return null;

  const isLive = monitor?.link.status === 'live';
  const fault = monitor && !isLive ? getCameraStatusText(t, monitor.link) : null;
  return (
    <View style={styles.pills}>
      {fault && <Pill label={fault.title} icon={fault.icon} tone={fault.tone} variant="tint" />}
      {isLive && !isMuted && <Pill label={t('status.listening')} icon={Volume2} tone="success" />}
      {isMuted && <Pill label={mutedLabel} icon={VolumeX} tone={monitor ? 'accent' : 'neutral'} />}
      {monitor?.sound.status === 'sound' && (
        <Pill label={t('status.sound')} icon={AudioLines} tone="accent" variant="solid" />
      )}
      <BatteryPill cameraId={cameraId} />
    </View>
  );
}

const styles = StyleSheet.create({ pills: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm } });
