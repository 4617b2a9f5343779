import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { spacing } from '../../../theme/metrics';
import type { CameraControlProps } from '../../common/CameraControlProps';
import { LensSelector } from '../../common/LensSelector';
import { ZoomQualityControls } from '../../common/ZoomQualityControls';
import { useMonitor } from '../useMonitor';
import { useMonitorState } from '../useMonitorState';
import { usePairedCamera } from '../usePairedCamera';

export function RemoteLensSelector({ cameraId }: { cameraId: string }): ReactElement | null {
  const controlProps = useRemoteControlProps(cameraId);
  return controlProps && <LensSelector {...controlProps} />;
}

export function RemoteZoomQualityCard({ cameraId }: { cameraId: string }): ReactElement | null {
  const controlProps = useRemoteControlProps(cameraId);
  if (!controlProps) return null;
  return (
    <Card style={styles.card}>
      <ZoomQualityControls {...controlProps} />
    </Card>
  );
}

/** Until the Baby Device reports its settings, the saved ones show, so that the layout does not shift. */
function useRemoteControlProps(cameraId: string): CameraControlProps | null {
  const monitor = useMonitor(cameraId);
  const state = useMonitorState(cameraId);
  const savedSettings = usePairedCamera(cameraId)?.settings;
  if (!savedSettings) return null;
  return {
    confirmed: state?.settings.confirmed ?? {
      ...savedSettings,
      availableLenses: [],
      maxZoom: savedSettings.zoom,
    },
    pending: state?.settings.controls.pendingSettings ?? null,
    isDisabled: state?.link.status !== 'live',
    onChange: (changes) => monitor?.settings.controls.requestSettings(changes),
  };
}

const styles = StyleSheet.create({ card: { paddingTop: spacing.sm } });
