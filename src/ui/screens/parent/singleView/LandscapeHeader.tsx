import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { Pill } from '../../../components/Pill';
import { Touchable } from '../../../components/Touchable';
import { useStackNavigation } from '../../../navigation/Stack';
import { sizes, spacing } from '../../../theme/metrics';
import { useLayout } from '../../../theme/useLayout';
import { BatteryPill } from '../BatteryPill';
import { isPictureCovered } from '../live/getPictureState';
import { pictureStyles } from '../live/pictureStyles';
import { StatusPill } from '../live/StatusPill';
import { useHasControls } from '../live/useHasControls';
import { usePictureSelector } from '../live/usePictureState';
import { MutedPill } from '../sound/MutedPill';
import { SoundMeter } from '../sound/SoundMeter';
import { SoundPill } from '../sound/SoundPill';
import { useMonitorState } from '../useMonitorState';
import { FadingView } from '../live/FadingView';
import type { SingleViewProps } from './SingleViewProps';
import { ViewControls } from './ViewControls';

export function LandscapeHeader({
  cameraId,
  cameraName,
  onStop,
  areControlsVisible,
}: SingleViewProps & { areControlsVisible: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { isLargeText } = useLayout();
  const hasControls = useHasControls();
  const isCovered = usePictureSelector(cameraId, isPictureCovered);
  const isLive = useMonitorState(cameraId)?.link.status === 'live';
  return (
    <View style={styles.header}>
      {hasControls && (
        <FadingView isVisible={areControlsVisible}>
          <IconButton
            variant="scrim"
            icon={ChevronLeft}
            label={t('common.back')}
            onPress={() => navigation.goBack()}
          />
        </FadingView>
      )}
      <View style={styles.status}>
        <Pill role="heading" variant="scrim" label={cameraName} numberOfLines={1} isCompact={isLargeText} />
        <StatusPill cameraId={cameraId} isCompact={isLargeText} />
        {isLive && (
          <Touchable
            accessibilityHint={t('monitor.sound.openActivity')}
            onPress={() => navigation.navigate('Activity', { cameraId })}
            style={styles.soundButton}
          >
            <SoundPill cameraId={cameraId} isCompact={isLargeText}>
              <SoundMeter cameraId={cameraId} barCount={8} height={16} />
            </SoundPill>
          </Touchable>
        )}
        <MutedPill cameraId={cameraId} isCompact={isLargeText} />
        <BatteryPill cameraId={cameraId} variant="scrim" isCompact={isLargeText} />
      </View>
      {hasControls && (
        <FadingView isVisible={areControlsVisible}>
          <View style={pictureStyles.buttonGroup}>
            {!isCovered && <ViewControls cameraId={cameraId} />}
            <Button isCompact variant="scrim" label={t('common.stop')} onPress={onStop} />
          </View>
        </FadingView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm, pointerEvents: 'box-none' },
  status: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    gap: spacing.xs,
    minHeight: sizes.minTouchTarget,
    pointerEvents: 'box-none',
  },
  // The touch target is taller than its pill, and must not make the row taller.
  soundButton: { justifyContent: 'center', marginVertical: -spacing.sm },
});
