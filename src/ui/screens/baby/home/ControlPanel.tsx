import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSnapshot } from 'valtio';
import { Card } from '../../../components/Card';
import { useBabyServices } from '../../../contexts';
import { layoutStyles } from '../../../theme/layoutStyles';
import { spacing } from '../../../theme/metrics';
import type { CameraControlProps } from '../../common/CameraControlProps';
import { LensSelector } from '../../common/LensSelector';
import { ZoomQualityControls } from '../../common/ZoomQualityControls';
import { BabyActions } from './BabyActions';

export function ControlPanel(): ReactElement {
  const { camera, cameraControls } = useBabyServices();
  const { settings, cameraState } = useSnapshot(camera.state);
  const { pendingSettings } = useSnapshot(cameraControls.state);
  const hasCamera = cameraState === 'starting' || cameraState === 'active';
  const controlProps: CameraControlProps = {
    confirmed: settings,
    pending: pendingSettings,
    isDisabled: cameraState === 'starting',
    onChange: (changes) => cameraControls.requestSettings(changes),
  };
  return (
    <View style={styles.panel}>
      <View style={layoutStyles.center}>{hasCamera && <LensSelector {...controlProps} />}</View>
      <Card style={hasCamera && styles.cardWithSlider}>
        {hasCamera && <ZoomQualityControls {...controlProps} />}
        <BabyActions />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { marginTop: 'auto', gap: spacing.md },
  cardWithSlider: { paddingTop: spacing.sm },
});
