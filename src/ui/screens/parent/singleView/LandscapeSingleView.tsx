import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layoutStyles } from '../../../theme/layoutStyles';
import { sizes, spacing } from '../../../theme/metrics';
import { CameraPicture } from '../live/CameraPicture';
import { CoverActions } from '../live/CoverActions';
import { getActivationProps } from '../live/getActivationProps';
import { LiveBanners } from '../live/LiveBanners';
import { useHasControls } from '../live/useHasControls';
import { usePictureState } from '../live/usePictureState';
import { useMonitorState } from '../useMonitorState';
import { LandscapeControls } from './LandscapeControls';
import { LandscapeHeader } from './LandscapeHeader';
import type { SingleViewProps } from './SingleViewProps';
import { useControlsVisibility } from '../live/useControlsVisibility';

/** The picture fills the window. The controls fade, and the status and the warnings stay. */
export function LandscapeSingleView(props: SingleViewProps): ReactElement {
  const { cameraId } = props;
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const hasControls = useHasControls();
  const [isAdjusting, setIsAdjusting] = useState(false);
  const isPlaying = usePictureState(cameraId) === 'playing';
  const isTalking = useMonitorState(cameraId)?.talkback.isTalking ?? false;
  const visibility = useControlsVisibility(!isPlaying || isTalking || isAdjusting);
  const areControlsVisible = hasControls && visibility.isVisible;
  const showLabel = t('monitor.controls.show');
  return (
    <View style={layoutStyles.fill} onStartShouldSetResponderCapture={visibility.observeTouch}>
      <CameraPicture
        cameraId={cameraId}
        contentStyle={{
          paddingTop: Math.max(insets.top, spacing.md),
          paddingRight: Math.max(insets.right, spacing.lg),
          paddingBottom: Math.max(insets.bottom, spacing.md),
          paddingLeft: Math.max(insets.left, spacing.lg),
        }}
        pressableProps={{
          'aria-label': showLabel,
          onPress: isAdjusting ? () => setIsAdjusting(false) : visibility.toggleControls,
          ...getActivationProps(showLabel, visibility.pinControls),
        }}
        coverActions={hasControls && <CoverActions cameraId={cameraId} />}
        header={<LandscapeHeader {...props} areControlsVisible={areControlsVisible} />}
        footer={
          <View style={styles.footer}>
            <ScrollView
              alwaysBounceVertical={false}
              indicatorStyle="white"
              style={styles.banners}
              contentContainerStyle={styles.bannersContent}
            >
              <LiveBanners hasNightCheck={areControlsVisible && isPlaying} />
            </ScrollView>
            {hasControls && (
              <LandscapeControls
                cameraId={cameraId}
                isVisible={areControlsVisible}
                isAdjusting={isAdjusting}
                onAdjustingChange={setIsAdjusting}
              />
            )}
          </View>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.md,
    minHeight: sizes.minTouchTarget,
    pointerEvents: 'box-none',
  },
  banners: { flex: 1, maxWidth: 420, maxHeight: 140 },
  bannersContent: { gap: spacing.xs },
});
