import AudioLines from 'lucide-react-native/icons/audio-lines';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { CameraMonitor } from '../../../../core/parent/monitor/CameraMonitor';
import { AppText } from '../../../components/AppText';
import { Header } from '../../../components/Header';
import { MessageState } from '../../../components/MessageState';
import { Screen } from '../../../components/Screen';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useFormatters } from '../../../hooks/useFormatters';
import type { ScreenProps } from '../../../navigation/Stack';
import { useMonitor } from '../useMonitor';
import { useMonitorState } from '../useMonitorState';
import { ActivityChartCard } from './ActivityChartCard';
import { ActivityEntries } from './ActivityEntries';
import { ActivityTotals } from './ActivityTotals';

const REFRESH_INTERVAL_MS = 1_000;

export function ActivityScreen({ navigation, route }: ScreenProps<'Activity'>): ReactElement {
  const { t } = useTranslation();
  const { cameraId } = route.params;
  const monitor = useMonitor(cameraId);
  const hasBeenLive = useMonitorState(cameraId)?.link.hasBeenLive;
  const emptyKey = monitor ? 'notHeardYet' : 'notMonitored';
  return (
    <Screen header={<Header title={t('activity.title')} onBack={() => navigation.goBack()} />}>
      {monitor && hasBeenLive ? (
        <ActivityReport monitor={monitor} />
      ) : (
        <MessageState
          icon={AudioLines}
          tone="neutral"
          title={t(`activity.${emptyKey}.title`)}
          message={t(`activity.${emptyKey}.message`)}
        />
      )}
    </Screen>
  );
}

function ActivityReport({ monitor }: { monitor: CameraMonitor }): ReactElement {
  const { t } = useTranslation();
  const { formatClockTime, formatDuration } = useFormatters();
  // The log is not observable, so it is read again at each refresh of the time.
  const nowMs = useCurrentTime(REFRESH_INTERVAL_MS);
  const summary = monitor.sound.activity.getSummary();
  return (
    <>
      <View>
        <AppText role="heading" variant="display">
          {t('activity.since', { time: formatClockTime(summary.startedAt) })}
        </AppText>
        <AppText color="textSecondary">
          {t('activity.subtitle', {
            name: monitor.camera.name,
            duration: formatDuration(nowMs - summary.startedAt),
          })}
        </AppText>
      </View>
      <ActivityTotals summary={summary} />
      <ActivityChartCard summary={summary} />
      <ActivityEntries entries={summary.entries} />
      <AppText variant="caption" color="textSecondary" align="center">
        {t('activity.privacy')}
      </AppText>
    </>
  );
}
