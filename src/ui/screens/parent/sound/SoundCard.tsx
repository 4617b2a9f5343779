import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { useStackNavigation } from '../../../navigation/Stack';
import type { ColorName } from '../../../theme/colors';
import { layoutStyles } from '../../../theme/layoutStyles';
import { iconSizes, spacing } from '../../../theme/metrics';
import { useLayout } from '../../../theme/useLayout';
import { useHasControls } from '../live/useHasControls';
import { useMonitor } from '../useMonitor';
import { SoundMeter } from './SoundMeter';
import { useSoundText, type SoundText } from './useSoundText';

const TITLE_COLORS: Record<SoundText['kind'], ColorName> = {
  quiet: 'textPrimary',
  sound: 'accent',
  talking: 'accent',
  unknown: 'textSecondary',
  notHeard: 'textSecondary',
};

export function SoundCard({ cameraId }: { cameraId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { isCompactHeight } = useLayout();
  const { kind, title, detail } = useSoundText(cameraId);
  const isMonitored = useMonitor(cameraId) !== undefined;
  const canOpenActivity = useHasControls() && isMonitored;
  return (
    <Card
      testID="sound-card"
      accessibilityHint={t('monitor.sound.openActivity')}
      onPress={canOpenActivity ? () => navigation.navigate('Activity', { cameraId }) : undefined}
      style={styles.card}
    >
      <View style={styles.heading}>
        <AppText variant="title" color={TITLE_COLORS[kind]}>
          {title}
        </AppText>
        <View style={styles.detail}>
          <AppText variant="detail" color="textSecondary" style={layoutStyles.shrink}>
            {detail}
          </AppText>
          {canOpenActivity && <Icon icon={ChevronRight} color="textSecondary" size={iconSizes.sm} />}
        </View>
      </View>
      <SoundMeter cameraId={cameraId} height={isCompactHeight ? 28 : 48} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  detail: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: spacing.xxs },
});
