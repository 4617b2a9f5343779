import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../src/ui/components/AppText';
import { Card } from '../../../src/ui/components/Card';
import { colors } from '../../../src/ui/theme/colors';
import { spacing } from '../../../src/ui/theme/metrics';
import type { BrowserPlatform } from '../BrowserPlatform';

/** Covers a device whose app is in the background, and lists its system notifications. */
export function LockScreen({ platform }: { platform: BrowserPlatform }): ReactElement {
  const { notifier, foregroundService } = platform;
  const serviceNotifications = foregroundService.options
    ? [{ id: 'service', ...foregroundService.options }]
    : [];
  return (
    <View style={[StyleSheet.absoluteFill, styles.cover]}>
      <AppText variant="title" color="nightText" align="center">
        Screen off
      </AppText>
      {[...notifier.displayed, ...notifier.listDue(), ...serviceNotifications].map(({ id, title, body }) => (
        <Card key={id} style={styles.notification}>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="detail" color="textSecondary">
            {body}
          </AppText>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { justifyContent: 'center', gap: spacing.md, padding: spacing.lg, backgroundColor: colors.black },
  notification: { gap: spacing.xs },
});
