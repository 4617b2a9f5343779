import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSnapshot } from 'valtio';
import { useParentServices } from '../../../contexts';
import { layoutStyles } from '../../../theme/layoutStyles';
import { spacing } from '../../../theme/metrics';
import { useLayout } from '../../../theme/useLayout';
import { useAlarmStatus } from '../alarm/useAlarmStatus';
import { LiveBanners } from '../live/LiveBanners';
import { MonitoringBar } from '../monitoringBar/MonitoringBar';

/** The banners and the cameras without a tile. While an alarm rings, the tiles need their space. */
export function GridNotices(): ReactElement | null {
  const { slots } = useSnapshot(useParentServices().grid.state);
  const { isLandscape } = useLayout();
  const alarmStatus = useAlarmStatus();
  const [hasContent, setHasContent] = useState(false);
  if (alarmStatus === 'ringing') return null;
  return (
    <ScrollView
      alwaysBounceVertical={false}
      indicatorStyle="white"
      onContentSizeChange={(_width, height) => setHasContent(height > 0)}
      style={[styles.notices, hasContent && (isLandscape ? styles.aboveEdge : styles.aboveToolbar)]}
      contentContainerStyle={[layoutStyles.column, styles.content]}
    >
      <MonitoringBar excludedCameraIds={slots.filter((cameraId) => cameraId !== null)} />
      <LiveBanners />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  notices: { flexGrow: 0, maxHeight: '34%' },
  aboveToolbar: { marginTop: spacing.sm },
  aboveEdge: { marginVertical: spacing.sm },
  content: { gap: spacing.sm, paddingHorizontal: spacing.md },
});
