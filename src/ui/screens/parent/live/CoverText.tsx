import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { IconBadge } from '../../../components/IconBadge';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { layoutStyles } from '../../../theme/layoutStyles';
import { iconSizes, spacing } from '../../../theme/metrics';
import { tones } from '../../../theme/tones';
import { MAX_COVER_FONT_SCALE, type CoverLayout } from './getCoverLayout';
import type { PictureState } from './getPictureState';
import { useCoverContent } from './useCoverContent';

interface CoverTextProps {
  cameraId: string;
  state: PictureState;
  layout: CoverLayout;
}

export function CoverText({ cameraId, state, layout }: CoverTextProps): ReactElement {
  const { icon, tone, title, description } = useCoverContent(cameraId, state);
  const { hasIcon, hasDescription, hasActions, hasSideActions, isLarge, isNarrow } = layout;
  // Connection changes are announced for all cameras at the root.
  useAnnouncement(state === 'paused' ? title : null);
  return (
    <View
      accessible
      style={[styles.text, hasDescription && styles.inset, hasSideActions && layoutStyles.shrink]}
    >
      {hasActions && <IconBadge icon={icon} tone={tone} size={isLarge ? 'md' : 'sm'} />}
      {hasIcon && !hasActions && <Icon icon={icon} color={tones[tone].main} size={iconSizes.lg} />}
      <AppText
        variant={isLarge ? 'headline' : 'label'}
        color={tone === 'premium' ? 'premium' : 'textPrimary'}
        align="center"
        style={hasActions && styles.titleBelowBadge}
        maxFontSizeMultiplier={isNarrow ? 1 : MAX_COVER_FONT_SCALE}
      >
        {title}
      </AppText>
      {hasDescription && (
        <AppText
          variant={isLarge ? 'detail' : 'caption'}
          color="textSecondary"
          align="center"
          maxFontSizeMultiplier={MAX_COVER_FONT_SCALE}
        >
          {description}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  text: { alignItems: 'center', gap: spacing.xs, maxWidth: '100%', pointerEvents: 'none' },
  inset: { paddingHorizontal: spacing.sm },
  titleBelowBadge: { marginTop: spacing.xs },
});
