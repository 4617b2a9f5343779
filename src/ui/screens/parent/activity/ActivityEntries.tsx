import type { LucideIcon } from 'lucide-react-native';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ActivityEntry } from '../../../../core/parent/sound/ActivityLog';
import { AppText } from '../../../components/AppText';
import { IconBadge } from '../../../components/IconBadge';
import { ListSection } from '../../../components/ListSection';
import { MessageState } from '../../../components/MessageState';
import { MoonIllustration } from '../../../components/MoonIllustration';
import { useFormatters } from '../../../hooks/useFormatters';
import { layoutStyles } from '../../../theme/layoutStyles';
import { spacing } from '../../../theme/metrics';
import type { Tone } from '../../../theme/tones';
import { useLayout } from '../../../theme/useLayout';

const BADGES: Record<ActivityEntry['type'], { icon: LucideIcon; tone: Tone }> = {
  sound: { icon: AudioLines, tone: 'accent' },
  gap: { icon: WifiOff, tone: 'danger' },
};

export function ActivityEntries({ entries }: { entries: ActivityEntry[] }): ReactElement {
  const { t } = useTranslation();
  const { isCompactHeight } = useLayout();
  if (entries.length === 0) {
    return (
      <MessageState
        illustration={!isCompactHeight && <MoonIllustration width={180} />}
        title={t('activity.empty.title')}
        message={t('activity.empty.message')}
      />
    );
  }
  return (
    <ListSection>
      {entries.map((entry) => (
        <EntryRow key={`${entry.type}-${entry.startedAt}`} {...entry} />
      ))}
    </ListSection>
  );
}

// The screen refreshes every second, and only an ongoing entry changes.
const EntryRow = memo(function EntryRow({
  type,
  startedAt,
  durationMs,
  isOngoing,
}: ActivityEntry): ReactElement {
  const { t } = useTranslation();
  const { formatClockTime, formatDuration } = useFormatters();
  const { isLargeText } = useLayout();
  const phase = isOngoing ? 'ongoing' : 'finished';
  return (
    <View accessible style={[styles.entry, !isLargeText && layoutStyles.row]}>
      <AppText variant="detail" color="textSecondary" style={styles.time}>
        {formatClockTime(startedAt)}
      </AppText>
      <View style={[layoutStyles.row, layoutStyles.shrink]}>
        <IconBadge {...BADGES[type]} size="sm" />
        <View style={layoutStyles.shrink}>
          <AppText variant="bodyStrong">{t(`activity.${type}.title`)}</AppText>
          <AppText variant="detail" color="textSecondary">
            {t(`activity.${type}.${phase}`, { duration: formatDuration(durationMs) })}
          </AppText>
        </View>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  entry: { paddingVertical: spacing.md },
  time: { minWidth: 62 },
});
