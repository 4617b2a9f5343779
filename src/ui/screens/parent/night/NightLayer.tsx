import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useSnapshot } from 'valtio';
import { useAndroidBack } from '../../../components/useAndroidBack';
import { useParentServices } from '../../../contexts';
import { colors } from '../../../theme/colors';
import { layoutStyles } from '../../../theme/layoutStyles';
import { spacing } from '../../../theme/metrics';
import { useLayout } from '../../../theme/useLayout';
import { useAlarmStatus } from '../alarm/useAlarmStatus';
import { useMonitoredCameras } from '../useMonitoredCameras';
import { NightCamera } from './NightCamera';
import { NightClock } from './NightClock';
import { NightFooter } from './NightFooter';
import { NightPictures } from './NightPictures';
import { NightWarnings } from './NightWarnings';
import { sortByUrgency } from './sortByUrgency';

export function NightLayer(): ReactElement {
  const { liveView, monitoring } = useParentServices();
  const { isLocked } = useSnapshot(liveView.state);
  const { isLandscape, isCompactHeight, isLargeText } = useLayout();
  const isRinging = useAlarmStatus() === 'ringing';
  const cameras = sortByUrgency(useMonitoredCameras());
  const videoCameraIds = useSnapshot(monitoring.state)
    .monitors.filter(({ video }) => video.status !== 'off')
    .map(({ cameraId }) => cameraId);
  const hasPictures = videoCameraIds.length > 0;
  const isAnyLive = cameras.some(({ link }) => link.status === 'live');
  const isSpaceLimited = hasPictures || isRinging || (isCompactHeight && isLargeText);
  const maxCamerasWithLargeClock = isCompactHeight ? 2 : 4;
  useAndroidBack(() => liveView.setNightMode(false), !isLocked);

  return (
    <SafeAreaView testID="night-mode" style={[styles.layer, isLandscape && styles.row]}>
      <StatusBar hidden style="light" />
      {hasPictures && <NightPictures cameraIds={videoCameraIds} />}
      <View style={layoutStyles.fill}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.scrollContent}>
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={() => liveView.startNightPreview()}
            style={styles.status}
          >
            <NightClock isCompact={isSpaceLimited || cameras.length > maxCamerasWithLargeClock} />
            <NightWarnings />
            <View style={styles.cameras}>
              {cameras.map((camera) => (
                <NightCamera
                  key={camera.id}
                  camera={camera}
                  isCompact={isSpaceLimited || isCompactHeight || cameras.length > 1}
                />
              ))}
            </View>
          </Pressable>
        </ScrollView>
        {!isRinging && <NightFooter hasHint={isAnyLive && !hasPictures} />}
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, backgroundColor: colors.black },
  row: { flexDirection: 'row' },
  scrollContent: { flexGrow: 1 },
  status: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
  },
  cameras: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    rowGap: spacing.lg,
    columnGap: spacing.xxl,
  },
});
