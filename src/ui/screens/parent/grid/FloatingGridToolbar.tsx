import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { useStackNavigation } from '../../../navigation/Stack';
import { colors } from '../../../theme/colors';
import { radii, spacing } from '../../../theme/metrics';
import { FadingView } from '../live/FadingView';
import { getActivationProps } from '../live/getActivationProps';
import { NightAndLockActions } from '../live/NightAndLockActions';
import { useControlsVisibility } from '../live/useControlsVisibility';
import { LayoutPicker } from './LayoutPicker';

const LAYOUT_PICKER_WIDTH = 216;

/** Replaces the header and the toolbar in landscape. It fades to one button, in a corner that tiles leave free. */
export function FloatingGridToolbar({ onStop }: { onStop: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { isVisible, toggleControls, pinControls, observeTouch } = useControlsVisibility(false);
  const showLabel = t('monitor.controls.show');
  return (
    <View style={styles.corner} onStartShouldSetResponderCapture={observeTouch}>
      <FadingView isVisible={isVisible}>
        <View style={styles.toolbar}>
          <IconButton icon={ChevronLeft} label={t('common.back')} onPress={() => navigation.goBack()} />
          <View style={styles.layoutPicker}>
            <LayoutPicker />
          </View>
          <NightAndLockActions variant="surface" />
          <Button isCompact variant="surface" label={t('common.stop')} onPress={onStop} />
        </View>
      </FadingView>
      <IconButton
        variant="scrim"
        icon={Ellipsis}
        label={showLabel}
        aria-expanded={isVisible}
        onPress={toggleControls}
        {...getActivationProps(showLabel, pinControls)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  corner: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    pointerEvents: 'box-none',
  },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.background,
  },
  layoutPicker: { width: LAYOUT_PICKER_WIDTH },
});
