import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { IconBadge } from '../../../components/IconBadge';
import { iconSizes, spacing } from '../../../theme/metrics';
import { tones } from '../../../theme/tones';
import type { CoverLayout } from './getCoverLayout';
import type { PictureState } from './getPictureState';
import { useCoverContent } from './useCoverContent';

/** A title that is alone has no room to grow further. */
const MAX_LONE_TITLE_SCALE = 1.3;

interface CoverTextProps {
  cameraId: string;
  state: PictureState;
  layout: CoverLayout;
}

export function CoverText({ cameraId, state, layout }: CoverTextProps): ReactElement {
  const { icon, tone, title, description } = useCoverContent(cameraId, state);
  const { hasIcon, hasDescription, hasActions, isLarge } = layout;
  return (
    <View accessible style={styles.text}>
      {hasActions && <IconBadge icon={icon} tone={tone} size={isLarge ? 'md' : 'sm'} />}
      {hasIcon && !hasActions && <Icon icon={icon} color={tones[tone].main} size={iconSizes.lg} />}
      <AppText
        variant={isLarge ? 'headline' : 'label'}
        color={tone === 'premium' ? 'premium' : 'textPrimary'}
        align="center"
        maxFontSizeMultiplier={hasDescription ? undefined : MAX_LONE_TITLE_SCALE}
      >
        {title}
      </AppText>
      {hasDescription && (
        <AppText variant={isLarge ? 'detail' : 'caption'} color="textSecondary" align="center">
          {description}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  text: { alignItems: 'center', gap: spacing.xs, maxWidth: '100%', pointerEvents: 'none' },
});
