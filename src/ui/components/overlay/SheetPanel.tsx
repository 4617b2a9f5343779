import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { colors } from '../../theme/colors';
import { layoutStyles } from '../../theme/layoutStyles';
import { durationsMs, radii, sizes, spacing } from '../../theme/metrics';
import { useLayout } from '../../theme/useLayout';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { useAnnouncement } from '../useAnnouncement';

const INITIAL_OFFSET = 160;
const DISMISS_DISTANCE = 80;
const SLIDE_TIMING = { duration: durationsMs.normal, easing: Easing.out(Easing.cubic) };

interface SheetPanelProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** The surface of a sheet: slides in, and closes when its title is dragged down. */
export function SheetPanel({ title, onClose, children }: SheetPanelProps): ReactElement {
  const { t } = useTranslation();
  const { isCompactWidth } = useLayout();
  const offset = useSharedValue(INITIAL_OFFSET);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  useEffect(() => offset.set(withTiming(0, SLIDE_TIMING)), [offset]);
  useAnnouncement(title);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      // `onClose` may ask a question and leave the sheet open.
      offset.set(withTiming(0, SLIDE_TIMING));
      if (translationY > DISMISS_DISTANCE) onClose();
    });

  return (
    <Animated.View role="dialog" aria-label={title} style={[layoutStyles.column, styles.panel, slideStyle]}>
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false} style={styles.header}>
          <View style={styles.handle} />
          <AppText role="heading" variant={isCompactWidth ? 'headline' : 'title'} align="center">
            {title}
          </AppText>
        </View>
      </GestureDetector>
      <IconButton
        icon={X}
        label={t('common.close')}
        variant="plain"
        onPress={onClose}
        style={styles.closeButton}
      />
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  header: {
    gap: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
    paddingHorizontal: sizes.button,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    borderRadius: radii.full,
    backgroundColor: colors.selected,
  },
  closeButton: { position: 'absolute', top: 22, right: spacing.md },
});
