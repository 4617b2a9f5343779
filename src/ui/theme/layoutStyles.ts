import { StyleSheet } from 'react-native';
import { sizes, spacing } from './metrics';

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  center: { alignItems: 'center', justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  column: { width: '100%', maxWidth: sizes.maxColumnWidth, alignSelf: 'center' },
});
