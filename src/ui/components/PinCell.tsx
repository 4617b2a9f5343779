import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../theme/colors';
import { layoutStyles } from '../theme/layoutStyles';
import { radii, sizes, spacing } from '../theme/metrics';
import { AppText } from './AppText';

const GROUP_LENGTH = 3;

interface PinCellProps {
  index: number;
  digit: string;
  isFocused?: boolean;
  isInvalid?: boolean;
}

export function PinCell({ index, digit, isFocused, isInvalid }: PinCellProps): ReactElement {
  const startsGroup = index > 0 && index % GROUP_LENGTH === 0;
  return (
    <View
      aria-hidden
      style={[
        layoutStyles.center,
        styles.cell,
        startsGroup && styles.groupStart,
        isInvalid && styles.invalid,
        isFocused && styles.focused,
      ]}
    >
      <AppText variant="digit">{digit}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {
    flexShrink: 1,
    width: sizes.control,
    minHeight: 62,
    marginHorizontal: 3,
    borderWidth: 2,
    borderRadius: radii.md,
    borderColor: colors.surfaceRaised,
    backgroundColor: colors.surfaceRaised,
  },
  groupStart: { marginLeft: spacing.md },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.dangerBorder },
});
