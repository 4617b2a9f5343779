import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useSnapshot } from 'valtio';
import { useParentServices } from '../../contexts';
import { layoutStyles } from '../../theme/layoutStyles';
import { useLayout } from '../../theme/useLayout';
import { AlarmPanel } from './alarm/AlarmPanel';
import { useAlarmStatus } from './alarm/useAlarmStatus';
import { StatusAnnouncer } from './live/StatusAnnouncer';
import { LockGuard } from './lock/LockGuard';
import { LockPanel } from './lock/LockPanel';
import { NightLayer } from './night/NightLayer';
import { ParentNavigator } from './ParentNavigator';

/** The alarm and the lock take their own space beside the screen, so they cover no tile and nothing covers them. */
export function ParentRoot(): ReactElement {
  const { isLocked, isNightMode } = useSnapshot(useParentServices().liveView.state);
  const { isLandscape } = useLayout();
  const alarmStatus = useAlarmStatus();
  const placement = isLandscape && (isLocked || alarmStatus === 'ringing') ? 'right' : 'bottom';
  return (
    <View style={[layoutStyles.fill, placement === 'right' && styles.row]}>
      {/* This provider drops the inset of the edge that a panel occupies. */}
      <SafeAreaProvider>
        <LockGuard isLocked={isLocked}>
          <View collapsable={false} aria-hidden={isNightMode} style={layoutStyles.fill}>
            <ParentNavigator />
          </View>
          {isNightMode && <NightLayer />}
        </LockGuard>
      </SafeAreaProvider>
      {alarmStatus !== 'off' && <AlarmPanel placement={placement} isRinging={alarmStatus === 'ringing'} />}
      {alarmStatus === 'off' && isLocked && <LockPanel placement={placement} />}
      <StatusAnnouncer />
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
