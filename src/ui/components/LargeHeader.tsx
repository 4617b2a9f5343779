import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layoutStyles } from '../theme/layoutStyles';
import { spacing } from '../theme/metrics';
import { useLayout } from '../theme/useLayout';
import { AppText } from './AppText';

interface LargeHeaderProps {
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
}

export function LargeHeader({ title, subtitle, trailing }: LargeHeaderProps): ReactElement {
  const { isLargeText } = useLayout();
  return (
    <View style={[layoutStyles.row, styles.header]}>
      <View style={layoutStyles.fill}>
        <AppText role="heading" variant={isLargeText ? 'title' : 'display'}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="detail" color="textSecondary">
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingVertical: spacing.sm },
});
