import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSnapshot } from 'valtio';
import { useParentServices } from '../../../contexts';
import { colors } from '../../../theme/colors';
import { useMonitorState } from '../useMonitorState';

/** Outlines the picture of a camera that has an alarm or a sound alert. Night mode stays dim. */
export function PictureBorder({ cameraId }: { cameraId: string }): ReactElement | null {
  const monitor = useMonitorState(cameraId);
  const { isNightMode } = useSnapshot(useParentServices().liveView.state);
  if (!monitor || isNightMode) return null;
  if (monitor.alarm.status !== 'off') return <View style={[styles.border, styles.alarm]} />;
  return monitor.soundAlerts.isActive ? <View style={[styles.border, styles.sound]} /> : null;
}

const styles = StyleSheet.create({
  border: { position: 'absolute', inset: 0, borderWidth: 3, pointerEvents: 'none' },
  alarm: { borderColor: colors.danger },
  sound: { borderColor: colors.accent },
});
