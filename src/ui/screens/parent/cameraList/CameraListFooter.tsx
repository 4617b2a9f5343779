import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSnapshot } from 'valtio';
import { Button } from '../../../components/Button';
import { useAppServices } from '../../../contexts';
import { useStackNavigation } from '../../../navigation/Stack';
import { layoutStyles } from '../../../theme/layoutStyles';
import { spacing } from '../../../theme/metrics';
import { useLayout } from '../../../theme/useLayout';
import { MonitoringBar } from '../monitoringBar/MonitoringBar';
import { useIsMonitoring } from '../useIsMonitoring';

interface CameraListFooterProps {
  hasCameras: boolean;
  hasMonitoringBar: boolean;
}

export function CameraListFooter({ hasCameras, hasMonitoringBar }: CameraListFooterProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const isMonitoring = useIsMonitoring();
  const { isOnWifi } = useSnapshot(useAppServices().network.state);
  const { isPhoneLandscape } = useLayout();
  if (!hasCameras) {
    return <Button label={t('cameras.add')} icon={Plus} onPress={() => navigation.navigate('AddCamera')} />;
  }

  const isBarVisible = hasMonitoringBar && isMonitoring;
  return (
    <View style={isBarVisible && isPhoneLandscape ? layoutStyles.row : styles.column}>
      {isBarVisible && (
        <View style={isPhoneLandscape && layoutStyles.fill}>
          <MonitoringBar />
        </View>
      )}
      <Button
        label={t('cameras.list.monitor')}
        icon={LayoutGrid}
        disabled={!isOnWifi && !isMonitoring}
        onPress={() => navigation.navigate('Grid')}
      />
    </View>
  );
}

const styles = StyleSheet.create({ column: { gap: spacing.md } });
