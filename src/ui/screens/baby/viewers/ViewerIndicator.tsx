import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from '../../../components/AppText';
import { InlineIcon } from '../../../components/InlineIcon';
import { colors } from '../../../theme/colors';
import { layoutStyles } from '../../../theme/layoutStyles';
import { spacing } from '../../../theme/metrics';
import { tones } from '../../../theme/tones';
import { useViewerLines } from './useViewerLines';

const NAME_SEPARATOR = ' · ';

export function ViewerIndicator({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
  const lines = useViewerLines();
  return (
    <View accessible testID="viewer-indicator" style={[styles.indicator, style]}>
      {lines.map(({ icon, tone, label, names }) => (
        <View key={label} style={styles.line}>
          <InlineIcon icon={icon} color={tones[tone].main} />
          <AppText variant="detail" color="textSecondary" style={layoutStyles.shrink}>
            <AppText variant="label">{label}</AppText>
            {names !== '' && NAME_SEPARATOR + names}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: 18,
    backgroundColor: colors.surfaceRaised,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
