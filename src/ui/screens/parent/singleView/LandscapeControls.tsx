import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme/metrics';
import { pictureStyles } from '../live/pictureStyles';
import { ViewAction } from '../live/ViewAction';
import { CameraActions } from './CameraActions';
import { FadingView } from '../live/FadingView';
import { RemoteLensSelector, RemoteZoomQualityCard } from './RemoteControls';

const CONTROLS_WIDTH = 318;

interface LandscapeControlsProps {
  cameraId: string;
  isVisible: boolean;
  /** True while the lens, zoom and quality controls are open. */
  isAdjusting: boolean;
  onAdjustingChange: (isAdjusting: boolean) => void;
}

export function LandscapeControls({
  cameraId,
  isVisible,
  isAdjusting,
  onAdjustingChange,
}: LandscapeControlsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <FadingView isVisible={isVisible} style={pictureStyles.trailing}>
      {isAdjusting && (
        <View style={styles.settings}>
          <View style={pictureStyles.trailing}>
            <RemoteLensSelector cameraId={cameraId} />
          </View>
          <RemoteZoomQualityCard cameraId={cameraId} />
        </View>
      )}
      <View style={styles.actions}>
        <ViewAction
          variant="scrim"
          icon={SlidersHorizontal}
          label={t('monitor.controls.adjust')}
          isActive={isAdjusting}
          aria-expanded={isAdjusting}
          onPress={() => onAdjustingChange(!isAdjusting)}
        />
        <CameraActions cameraId={cameraId} variant="scrim" />
      </View>
    </FadingView>
  );
}

const styles = StyleSheet.create({
  settings: { width: CONTROLS_WIDTH, gap: spacing.sm, paddingBottom: spacing.sm },
  actions: { width: CONTROLS_WIDTH, flexDirection: 'row', justifyContent: 'space-between' },
});
