import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Pill } from '../../../components/Pill';
import { Touchable } from '../../../components/Touchable';
import { colors } from '../../../theme/colors';
import { layoutStyles } from '../../../theme/layoutStyles';
import { iconSizes, radii, spacing } from '../../../theme/metrics';
import { pictureStyles } from '../live/pictureStyles';
import { useHasControls } from '../live/useHasControls';
import { SoundMeter } from '../sound/SoundMeter';
import { useMuteToggle } from '../sound/useMuteToggle';
import { useMonitorState } from '../useMonitorState';
import type { CameraTileProps } from './TileProps';
import type { TileSize } from './TileSize';

const METER_BAR_COUNTS: Record<TileSize, number> = { small: 3, medium: 6, large: 12 };

interface TileFooterProps extends CameraTileProps {
  cameraName: string;
  hasMeter: boolean;
}

/** The camera's name, which opens the picker, and its meter, which mutes it. */
export function TileFooter({
  cameraId,
  cameraName,
  size,
  hasMeter,
  onChooseCamera,
}: TileFooterProps): ReactElement {
  const { t } = useTranslation();
  const { isMuted, actionLabel, toggleMute } = useMuteToggle(cameraId);
  const hasControls = useHasControls();
  const isLive = useMonitorState(cameraId)?.link.status === 'live';
  return (
    <View style={[pictureStyles.buttons, styles.footer]}>
      <Touchable
        aria-label={t('monitor.grid.replaceCamera', { name: cameraName })}
        onPress={onChooseCamera}
        style={[styles.target, layoutStyles.shrink]}
      >
        <Pill variant="scrim" label={cameraName} numberOfLines={1} isCompact={size !== 'large'}>
          {hasControls && size !== 'small' && (
            <Icon icon={ChevronDown} color="textSecondary" size={iconSizes.sm} />
          )}
        </Pill>
      </Touchable>
      {isLive && (
        <Touchable
          aria-label={actionLabel}
          onPress={toggleMute}
          style={[styles.target, pictureStyles.trailing]}
        >
          <View style={[styles.meter, size === 'large' && styles.largeMeter]}>
            {hasMeter && (
              <SoundMeter cameraId={cameraId} barCount={METER_BAR_COUNTS[size]} height={iconSizes.sm} />
            )}
            <Icon
              icon={isMuted ? VolumeX : Volume2}
              color={isMuted ? 'accent' : 'textPrimary'}
              size={iconSizes.sm}
            />
          </View>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The touch targets are taller than their pills, and the margin gives that height back to the cover.
  footer: { gap: spacing.xxs, marginTop: -spacing.lg },
  target: { justifyContent: 'flex-end' },
  meter: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: 6,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.scrim,
  },
  largeMeter: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: 6 },
});
