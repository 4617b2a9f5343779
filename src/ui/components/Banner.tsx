import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../theme/colors';
import { layoutStyles } from '../theme/layoutStyles';
import { radii, spacing } from '../theme/metrics';
import type { Tone } from '../theme/tones';
import { useLayout } from '../theme/useLayout';
import { AppText } from './AppText';
import { Button } from './Button';
import { IconBadge } from './IconBadge';
import { useAnnouncement } from './useAnnouncement';

interface BannerProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
}

/** Opaque, so that it is legible over video. The action wraps beneath the text when the row is too narrow. */
export function Banner({ icon, title, message, tone = 'accent', action }: BannerProps): ReactElement {
  const { isCompactWidth, isLargeText } = useLayout();
  const isTitleOnly = message === undefined;
  const isIconHidden = isCompactWidth && isTitleOnly && action !== undefined;
  useAnnouncement(title);
  return (
    <View style={styles.banner}>
      <View
        accessible
        role="alert"
        style={[
          layoutStyles.row,
          styles.content,
          isTitleOnly && styles.narrow,
          isIconHidden && styles.withoutIcon,
          isLargeText && styles.wide,
        ]}
      >
        {!isIconHidden && <IconBadge icon={icon} tone={tone} size="sm" />}
        <View style={layoutStyles.fill}>
          <AppText variant="control">{title}</AppText>
          {message !== undefined && (
            <AppText variant="detail" color="textSecondary">
              {message}
            </AppText>
          )}
        </View>
      </View>
      {action && <Button {...action} variant="scrim" isCompact />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    gap: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceRaised,
  },
  // Yoga ignores the basis of a row's only child that both grows and shrinks, so the row would never wrap.
  content: { flexGrow: 1, flexBasis: 200, maxWidth: '100%', paddingVertical: spacing.xs },
  narrow: { flexBasis: 148 },
  withoutIcon: { flexBasis: 92, paddingLeft: spacing.xs },
  wide: { flexBasis: 280 },
});
