import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Spinner } from '../../../components/Spinner';
import { spacing } from '../../../theme/metrics';
import { getCameraStatusText } from '../getCameraStatusText';
import { useMonitorState } from '../useMonitorState';

interface WaitingIndicatorProps {
  cameraId: string;
  hasDescription: boolean;
}

/** Has no fill, and drops its text once a track exists, so that the first frame shows at once. */
export function WaitingIndicator({ cameraId, hasDescription }: WaitingIndicatorProps): ReactElement {
  const { t } = useTranslation();
  const monitor = useMonitorState(cameraId);
  const isSearching = monitor?.link.status === 'connecting' && monitor.video.track === null;
  return (
    <View style={styles.indicator}>
      <Spinner />
      {isSearching && hasDescription && (
        <AppText variant="detail" color="textSecondary" align="center">
          {getCameraStatusText(t, monitor.link).description}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: { alignItems: 'center', gap: spacing.md, paddingHorizontal: spacing.sm, pointerEvents: 'none' },
});
