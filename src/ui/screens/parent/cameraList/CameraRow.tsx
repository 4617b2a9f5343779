import type { LucideIcon } from 'lucide-react-native';
import Baby from 'lucide-react-native/icons/baby';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Link from 'lucide-react-native/icons/link';
import Unlink from 'lucide-react-native/icons/unlink';
import VideoOff from 'lucide-react-native/icons/video-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Snapshot } from 'valtio';
import type { PairedCamera } from '../../../../core/models/records';
import type { Availability } from '../../../../core/parent/discovery/getAvailability';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { IconBadge } from '../../../components/IconBadge';
import { IconButton } from '../../../components/IconButton';
import { Pill } from '../../../components/Pill';
import { useParentServices } from '../../../contexts';
import { useStackNavigation } from '../../../navigation/Stack';
import { layoutStyles } from '../../../theme/layoutStyles';
import { spacing } from '../../../theme/metrics';
import type { Tone } from '../../../theme/tones';
import { useLayout } from '../../../theme/useLayout';
import { AvailabilityLine } from './AvailabilityLine';
import { MonitoringPills } from './MonitoringPills';
import { useAvailability } from './useAvailability';

const BADGES: Record<Availability, { icon: LucideIcon; tone: Tone }> = {
  online: { icon: Baby, tone: 'accent' },
  checking: { icon: Baby, tone: 'neutral' },
  unknown: { icon: Baby, tone: 'neutral' },
  offline: { icon: VideoOff, tone: 'neutral' },
  needsUpdate: { icon: VideoOff, tone: 'danger' },
  needsPairing: { icon: Unlink, tone: 'danger' },
};

interface CameraRowProps {
  camera: Snapshot<PairedCamera>;
  onOpenMenu: () => void;
}

export function CameraRow({ camera, onOpenMenu }: CameraRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { monitoring } = useParentServices();
  const { isLargeText } = useLayout();
  const availability = useAvailability(camera);
  const needsPairing = availability === 'needsPairing';

  function openLiveView(): void {
    // The connection is set up while the next screen renders and slides in.
    monitoring.startMonitoring(camera.id);
    navigation.navigate('SingleView', { cameraId: camera.id });
  }

  function openPairing(): void {
    navigation.navigate('AddCamera', { isPairingAgain: true });
  }

  return (
    <View>
      <Card
        testID="camera-row"
        accessibilityHint={needsPairing ? undefined : t('cameras.list.openHint')}
        onPress={needsPairing ? openPairing : openLiveView}
      >
        <View style={[layoutStyles.row, styles.summary]}>
          {!isLargeText && <IconBadge {...BADGES[availability]} />}
          <View style={[layoutStyles.fill, styles.text]}>
            <AppText variant="headline">{camera.name}</AppText>
            <AvailabilityLine availability={availability} lastSeenAt={camera.lastSeenAt} />
          </View>
        </View>
        {needsPairing ? (
          <Pill
            label={t('cameras.pairAgain')}
            icon={Link}
            tone="accent"
            variant="tint"
            style={styles.pairAgain}
          />
        ) : (
          <MonitoringPills cameraId={camera.id} />
        )}
      </Card>
      <IconButton
        icon={Ellipsis}
        label={t('cameras.menu.open', { name: camera.name })}
        variant="plain"
        onPress={onOpenMenu}
        style={styles.menuButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { paddingRight: spacing.xxl },
  text: { gap: spacing.xxs },
  pairAgain: { alignSelf: 'flex-start' },
  menuButton: { position: 'absolute', top: spacing.lg + spacing.xxs, right: spacing.xs },
});
