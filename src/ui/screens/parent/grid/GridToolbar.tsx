import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { layoutStyles } from '../../../theme/layoutStyles';
import { spacing } from '../../../theme/metrics';
import { NightAndLockActions } from '../live/NightAndLockActions';
import { LayoutPicker } from './LayoutPicker';

export function GridToolbar(): ReactElement {
  return (
    <View style={[layoutStyles.column, styles.toolbar]}>
      <View style={layoutStyles.fill}>
        <LayoutPicker />
      </View>
      <NightAndLockActions variant="surface" />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.md },
});
