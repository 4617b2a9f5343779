import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../theme/colors';
import { spacing } from '../theme/metrics';
import { AppText } from './AppText';
import { Card } from './Card';

interface ListSectionProps {
  title?: string;
  footer?: string;
  /** `raised` inside a sheet. */
  variant?: 'surface' | 'raised';
  children: ReactNode;
}

/** A card of rows, with a divider between its direct children. */
export function ListSection({ title, footer, variant, children }: ListSectionProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.section}>
      {title !== undefined && (
        <AppText role="heading" variant="label" color="textSecondary" style={styles.note}>
          {title}
        </AppText>
      )}
      <Card variant={variant} style={styles.card}>
        {rows.map((row, index) => (
          <View key={row.key} style={index > 0 && styles.divider}>
            {row}
          </View>
        ))}
      </Card>
      {footer !== undefined && (
        <AppText variant="detail" color="textSecondary" style={styles.note}>
          {footer}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  note: { paddingHorizontal: spacing.lg },
  card: { gap: 0, paddingVertical: 0 },
  divider: { borderTopWidth: 1, borderTopColor: colors.divider },
});
