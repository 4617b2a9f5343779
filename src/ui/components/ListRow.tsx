import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layoutStyles } from '../theme/layoutStyles';
import { spacing } from '../theme/metrics';
import { AppText } from './AppText';
import { InlineIcon } from './InlineIcon';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Pick<
  TouchableProps,
  'role' | 'aria-checked' | 'aria-label' | 'disabled'
> {
  label: string;
  description?: string;
  value?: string;
  icon?: LucideIcon;
  isDestructive?: boolean;
  /** Defaults to a chevron when the row has `onPress`; null shows nothing. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  label,
  description,
  value,
  icon,
  isDestructive = false,
  onPress,
  trailing = onPress && <InlineIcon icon={ChevronRight} color="textSecondary" />,
  ...touchableProps
}: ListRowProps): ReactElement {
  const content = (
    <View style={[layoutStyles.row, styles.row]}>
      {icon && <InlineIcon icon={icon} color={isDestructive ? 'danger' : 'textSecondary'} />}
      <View style={layoutStyles.fill}>
        <View style={styles.labelAndValue}>
          <AppText color={isDestructive ? 'danger' : 'textPrimary'} style={layoutStyles.shrink}>
            {label}
          </AppText>
          {value !== undefined && (
            <AppText color="textSecondary" style={layoutStyles.shrink}>
              {value}
            </AppText>
          )}
        </View>
        {description !== undefined && (
          <AppText variant="detail" color="textSecondary">
            {description}
          </AppText>
        )}
      </View>
      {trailing}
    </View>
  );
  if (!onPress) return content;
  return (
    <Touchable onPress={onPress} {...touchableProps}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 54, paddingVertical: spacing.md },
  labelAndValue: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
