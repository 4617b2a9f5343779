import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSnapshot } from 'valtio';
import { Screen } from '../../../components/Screen';
import { useParentServices } from '../../../contexts';
import { spacing } from '../../../theme/metrics';
import { useLayout } from '../../../theme/useLayout';
import { NightCheckBanner } from '../../common/NightCheckBanner';
import { NoWifiBanner } from '../../common/NoWifiBanner';
import { LiveBanners } from '../live/LiveBanners';
import { useDeviceWarnings } from '../live/useDeviceWarnings';
import { MonitoringBar } from '../monitoringBar/MonitoringBar';
import { useIsMonitoring } from '../useIsMonitoring';
import { useProbing } from '../useProbing';
import { CameraListFooter } from './CameraListFooter';
import { CameraListHeader } from './CameraListHeader';
import { CameraMenu } from './CameraMenu';
import { CameraRow } from './CameraRow';
import { EmptyCameraList } from './EmptyCameraList';
import { NoCameraReachedHint } from './NoCameraReachedHint';

export function CameraListScreen(): ReactElement {
  const { devices } = useSnapshot(useParentServices().cameras.state);
  const { isLargeText } = useLayout();
  const [menuCameraId, setMenuCameraId] = useState<string | null>(null);
  const menuCamera = devices.find(({ id }) => id === menuCameraId);
  const hasCameras = devices.length > 0;
  useProbing('cameraList');

  // With large text a pinned monitoring bar would leave no room for the list, so it scrolls.
  return (
    <Screen
      header={<CameraListHeader pairedCount={devices.length} />}
      footer={<CameraListFooter hasCameras={hasCameras} hasMonitoringBar={!isLargeText} />}
      contentStyle={styles.content}
    >
      {isLargeText && <MonitoringBar />}
      <WarningBanners />
      {hasCameras && <NoCameraReachedHint />}
      {devices.map((camera) => (
        <CameraRow key={camera.id} camera={camera} onOpenMenu={() => setMenuCameraId(camera.id)} />
      ))}
      {hasCameras ? <NightCheckReminder /> : <EmptyCameraList />}
      {menuCamera && <CameraMenu camera={menuCamera} onClose={() => setMenuCameraId(null)} />}
    </Screen>
  );
}

/** Warnings matter as much while listening as while watching. A live view on top shows them itself. */
function WarningBanners(): ReactElement {
  const isMonitoring = useIsMonitoring();
  const isFocused = useIsFocused();
  return isFocused && isMonitoring ? <LiveBanners hasNightCheck={false} /> : <NoWifiBanner />;
}

/** As in a live view, a warning replaces this banner, which could name the same problem again. */
function NightCheckReminder(): ReactElement | null {
  const isMonitoring = useIsMonitoring();
  const warnings = useDeviceWarnings();
  return isMonitoring && warnings.length > 0 ? null : <NightCheckBanner />;
}

const styles = StyleSheet.create({ content: { gap: spacing.md } });
