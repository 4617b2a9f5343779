import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSnapshot } from 'valtio';
import { Card } from '../../../components/Card';
import { useBabyServices } from '../../../contexts';
import type { CameraControlProps } from '../../../shared/CameraControlProps';
import { LensSelector } from '../../../shared/LensSelector';
import { ZoomQualityControls } from '../../../shared/ZoomQualityControls';
import { layoutStyles } from '../../../theme/layoutStyles';
import { spacing } from '../../../theme/metrics';
import { BabyActions } from './BabyActions';

export function ControlPanel(): ReactElement {
  const { camera, cameraControls } = useBabyServices();
  const { settings, cameraState } = useSnapshot(camera.state);
  const { pendingSettings } = useSnapshot(cameraControls.state);
  const controlProps: CameraControlProps = {
    confirmed: settings,
    pending: pendingSettings,
    isDisabled: cameraState !== 'active',
    onChange: (changes) => cameraControls.requestSettings(changes),
  };
  return (
    <View style={styles.panel}>
      <View style={layoutStyles.center}>
        <LensSelector {...controlProps} />
      </View>
      <Card style={styles.card}>
        <ZoomQualityControls {...controlProps} />
        <BabyActions />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { marginTop: 'auto', gap: spacing.md },
  card: { paddingTop: spacing.sm },
});
