import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnapshot } from 'valtio';
import { Screen } from '../../../components/Screen';
import { useParentServices } from '../../../contexts';
import type { ScreenProps } from '../../../navigation/Stack';
import { useLayout } from '../../../theme/useLayout';
import { LiveHeader } from '../live/LiveHeader';
import { useHasControls } from '../live/useHasControls';
import { FloatingGridToolbar } from './FloatingGridToolbar';
import { GridNotices } from './GridNotices';
import { GridToolbar } from './GridToolbar';
import { TileGrid } from './TileGrid';

export function GridScreen({ navigation }: ScreenProps<'Grid'>): ReactElement | null {
  const { t } = useTranslation();
  const services = useParentServices();
  const { isNightMode } = useSnapshot(services.liveView.state);
  const { isLandscape } = useLayout();
  const hasControls = useHasControls();
  // Night mode covers this screen and renders the videos and the meters itself.
  if (isNightMode) return null;

  function stopCameras(): void {
    services.stopAllMonitoring();
    navigation.goBack();
  }

  return (
    <Screen
      layout="fill"
      header={!isLandscape && <LiveHeader title={t('monitor.grid.title')} onStop={stopCameras} />}
    >
      <TileGrid />
      <GridNotices />

      {hasControls && (isLandscape ? <FloatingGridToolbar onStop={stopCameras} /> : <GridToolbar />)}
    </Screen>
  );
}
