import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSnapshot } from 'valtio';
import { Screen } from '../../../components/Screen';
import { useParentServices } from '../../../contexts';
import type { ScreenProps } from '../../../navigation/Stack';
import { layoutStyles } from '../../../theme/layoutStyles';
import { useLayout } from '../../../theme/useLayout';
import { LiveHeader } from '../live/LiveHeader';
import { useHasControls } from '../live/useHasControls';
import { GridNotices } from './GridNotices';
import { GridSidebar } from './GridSidebar';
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
      contentStyle={isLandscape && styles.row}
    >
      <View style={layoutStyles.fill}>
        <TileGrid />
        <GridNotices />
      </View>
      {hasControls && (isLandscape ? <GridSidebar onStop={stopCameras} /> : <GridToolbar />)}
    </Screen>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
