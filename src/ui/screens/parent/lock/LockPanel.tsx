import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useSnapshot } from 'valtio';
import { useParentServices } from '../../../contexts';
import { colors } from '../../../theme/colors';
import { spacing } from '../../../theme/metrics';
import { useLayout } from '../../../theme/useLayout';
import { PANEL_SAFE_EDGES, type PanelPlacement } from '../live/panelPlacement';
import { UnlockControl } from './UnlockControl';

export function LockPanel({ placement }: { placement: PanelPlacement }): ReactElement {
  const { isNightMode, singleCameraId } = useSnapshot(useParentServices().liveView.state);
  const { isCompactHeight } = useLayout();
  const isCompact = isCompactHeight || isNightMode || singleCameraId === null || placement === 'right';
  return (
    <SafeAreaView edges={PANEL_SAFE_EDGES[placement]} style={[styles.panel, isNightMode && styles.night]}>
      <View style={[styles[placement], !isCompact && styles.spacious]}>
        <UnlockControl isCompact={isCompact} isDim={isNightMode} />
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  panel: { justifyContent: 'center', backgroundColor: colors.background },
  night: { backgroundColor: colors.black },
  bottom: { padding: spacing.md },
  right: { width: 116, padding: spacing.sm },
  spacious: { paddingVertical: spacing.xxl },
});
