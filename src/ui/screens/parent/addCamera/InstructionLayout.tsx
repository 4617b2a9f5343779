import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme/metrics';
import { useLayout } from '../../../theme/useLayout';

interface InstructionLayoutProps {
  instruction: ReactNode;
  /** Follows the input. Where it would be out of view there, it replaces the instruction. */
  error?: ReactElement | null;
  hint?: ReactNode;
  /** Keeps a tall instruction from pushing the input behind the keyboard. */
  isInputFirst?: boolean;
  children: ReactNode;
}

/** Puts the instruction above the input, or beside it where the keyboard leaves no room for both. */
export function InstructionLayout({
  instruction,
  error,
  hint,
  isInputFirst = false,
  children,
}: InstructionLayoutProps): ReactElement {
  const { isCompactHeight, isLargeText, isPhoneLandscape } = useLayout();
  const isCompact = isCompactHeight || isLargeText;
  return (
    <View
      style={[
        styles.layout,
        !isCompact && styles.spacious,
        isInputFirst && styles.reversed,
        isPhoneLandscape && styles.row,
      ]}
    >
      <View style={isPhoneLandscape && styles.narrowColumn}>{isCompact && error ? error : instruction}</View>
      <View style={[styles.input, isPhoneLandscape && styles.wideColumn]}>
        {children}
        {!isCompact && error}
        {hint}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { gap: spacing.md },
  spacious: { gap: spacing.xl, paddingTop: spacing.lg },
  reversed: { flexDirection: 'column-reverse' },
  row: { flexDirection: 'row', gap: spacing.screen },
  narrowColumn: { flex: 2 },
  wideColumn: { flex: 3 },
  input: { gap: spacing.lg },
});
