import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/metrics';
import type { Tone } from '../theme/tones';
import { AppText } from './AppText';
import { IconBadge } from './IconBadge';

interface MessageStateProps {
  title: string;
  message?: string;
  icon?: LucideIcon;
  tone?: Tone;
  /** Replaces the icon badge. */
  illustration?: ReactNode;
  /** The next step, usually buttons. */
  children?: ReactNode;
}

/** An empty, waiting or error state, centered in the available space. */
export function MessageState({
  title,
  message,
  icon,
  tone,
  illustration,
  children,
}: MessageStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <View style={styles.illustration}>
        {illustration ?? (icon && <IconBadge icon={icon} tone={tone} size="xl" />)}
      </View>
      <View style={styles.text}>
        <AppText role="heading" variant="title" align="center">
          {title}
        </AppText>
        {message !== undefined && (
          <AppText color="textSecondary" align="center">
            {message}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg, paddingVertical: spacing.lg },
  illustration: { alignItems: 'center' },
  text: { gap: spacing.sm, marginBottom: spacing.xs },
});
