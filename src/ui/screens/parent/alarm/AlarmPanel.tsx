import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useSnapshot } from 'valtio';
import { useParentServices } from '../../../contexts';
import { colors, gradients } from '../../../theme/colors';
import { radii, spacing } from '../../../theme/metrics';
import { useLayout } from '../../../theme/useLayout';
import { PANEL_SAFE_EDGES, type PanelPlacement } from '../live/panelPlacement';
import { UnlockControl } from '../lock/UnlockControl';
import { RingingAlarms } from './RingingAlarms';
import { SilencedAlarms } from './SilencedAlarms';

interface AlarmPanelProps {
  placement: PanelPlacement;
  isRinging: boolean;
}

/** On a locked view the unlock control takes the place of the buttons. */
export function AlarmPanel({ placement, isRinging }: AlarmPanelProps): ReactElement {
  const { isLocked, isNightMode } = useSnapshot(useParentServices().liveView.state);
  const { isLargeText } = useLayout();
  return (
    <View
      testID="alarm-panel"
      style={[
        styles[placement],
        placement === 'bottom' && isLargeText && styles.tall,
        isNightMode && styles.night,
      ]}
    >
      <LinearGradient
        colors={gradients.alarm}
        style={[styles.flexible, placement === 'bottom' && styles.rounded]}
      >
        <SafeAreaView edges={PANEL_SAFE_EDGES[placement]} style={styles.flexible}>
          {isRinging ? <RingingAlarms hasButtons={!isLocked} /> : <SilencedAlarms hasButtons={!isLocked} />}
          {isLocked && (
            <View style={styles.unlock}>
              <UnlockControl isCompact />
            </View>
          )}
        </SafeAreaView>
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  bottom: { maxHeight: '52%' },
  tall: { maxHeight: '66%' },
  right: { width: '46%', maxWidth: 420 },
  night: { backgroundColor: colors.black },
  flexible: { flexGrow: 1, flexShrink: 1 },
  rounded: { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet, overflow: 'hidden' },
  unlock: { paddingBottom: spacing.md },
});
