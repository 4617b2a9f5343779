import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors } from '../../../theme/colors';
import { radii } from '../../../theme/metrics';
import { useLayout } from '../../../theme/useLayout';

/** Four corner marks in a 100 × 100 view box. */
const CORNER_MARKS_PATH =
  'M16 30v-8a6 6 0 0 1 6-6h8M70 16h8a6 6 0 0 1 6 6v8M84 70v8a6 6 0 0 1-6 6h-8M30 84h-8a6 6 0 0 1-6-6v-8';

export function Viewfinder({ children }: { children: ReactNode }): ReactElement {
  const { isCompactHeight } = useLayout();
  return (
    <View aria-hidden style={[styles.frame, isCompactHeight && styles.compact]}>
      {children}
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100">
          <Path
            d={CORNER_MARKS_PATH}
            fill="none"
            stroke={colors.accent}
            strokeWidth={1.2}
            strokeLinecap="round"
          />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    height: 350,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  compact: { height: 250 },
});
