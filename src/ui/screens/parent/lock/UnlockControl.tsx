import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { ProgressRing } from '../../../components/ProgressRing';
import { useAppServices, useParentServices } from '../../../contexts';
import { iconSizes, radii, spacing } from '../../../theme/metrics';
import { getActivationProps } from '../live/getActivationProps';
import { useHoldProgress } from './useHoldProgress';

/** Both sizes leave the ring visible around a thumb. */
const RING_SIZES = { regular: 104, compact: 76 };
const MAX_CAPTION_SCALE = 1.4;

interface UnlockControlProps {
  isCompact: boolean;
  isDim?: boolean;
}

export function UnlockControl({ isCompact, isDim = false }: UnlockControlProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useAppServices().platform;
  const { liveView } = useParentServices();
  const [isHolding, setIsHolding] = useState(false);
  const progress = useHoldProgress(isHolding, unlockView);

  function unlockView(): void {
    haptics.playFeedback('success');
    liveView.unlock();
  }

  function startHolding(): void {
    haptics.playFeedback('selection');
    setIsHolding(true);
  }

  return (
    <View style={styles.control}>
      <Pressable
        role="button"
        aria-label={t('monitor.lock.hold')}
        onPressIn={startHolding}
        onPressOut={() => setIsHolding(false)}
        style={styles.button}
        {...getActivationProps(t('monitor.lock.unlock'), unlockView)}
      >
        <ProgressRing
          progress={progress}
          size={isCompact ? RING_SIZES.compact : RING_SIZES.regular}
          variant={isDim ? 'night' : 'surface'}
        >
          <Icon icon={Lock} color={isDim ? 'nightAccent' : 'textPrimary'} size={iconSizes.xl} />
        </ProgressRing>
      </Pressable>
      <AppText
        variant={isCompact ? 'detail' : 'body'}
        color={isDim ? 'nightText' : 'textSecondary'}
        align="center"
        maxFontSizeMultiplier={MAX_CAPTION_SCALE}
        style={styles.caption}
      >
        {t(isHolding ? 'monitor.lock.keepHolding' : 'monitor.lock.hold')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  control: { alignItems: 'center', gap: spacing.sm },
  button: { borderRadius: radii.full },
  caption: { userSelect: 'none' },
});
