import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../theme/colors';
import { layoutStyles } from '../theme/layoutStyles';
import { radii, spacing } from '../theme/metrics';
import { tones, type Tone } from '../theme/tones';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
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
  const { main, tint } = tones[tone];
  useAnnouncement(title);
  return (
    <View style={styles.base}>
      <View style={[styles.banner, { backgroundColor: colors[tint] }]}>
        <View accessible role="alert" style={[layoutStyles.row, styles.content]}>
          <Icon icon={icon} color={main} />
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
    </View>
  );
}

const styles = StyleSheet.create({
  base: { borderRadius: radii.card, backgroundColor: colors.surface, overflow: 'hidden' },
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: spacing.sm,
  },
  content: { flexGrow: 1, flexShrink: 1, flexBasis: 200, padding: spacing.sm },
});
