import Baby from 'lucide-react-native/icons/baby';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { DiscoveredDevice } from '../../../../core/parent/discovery/DiscoveryService';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { IconBadge } from '../../../components/IconBadge';
import { layoutStyles } from '../../../theme/layoutStyles';
import { useLayout } from '../../../theme/useLayout';
import { PresenceLine } from '../PresenceLine';
import { SameWifiHint } from '../SameWifiHint';
import { Instruction } from './Instruction';
import { InstructionLayout } from './InstructionLayout';
import { ProgressLine } from './ProgressLine';
import { SearchIllustration } from './SearchIllustration';
import { useNearbyDevices, type NearbyDevice } from './useNearbyDevices';
import { useSearchTimeout } from './useSearchTimeout';

export function NearbyTab({ onSelect }: { onSelect: (device: DiscoveredDevice) => void }): ReactElement {
  const { t } = useTranslation();
  const devices = useNearbyDevices();
  const hasTimedOut = useSearchTimeout();
  const { isCompactHeight } = useLayout();
  const isHintVisible = hasTimedOut && !devices.some(({ status }) => status === 'ready' || status === 'idle');

  const instruction =
    devices.length > 0 ? (
      <Instruction title={t('cameras.nearby.foundTitle')} message={t('cameras.nearby.foundMessage')} />
    ) : (
      <Instruction
        title={t(hasTimedOut ? 'cameras.nearby.noneTitle' : 'cameras.nearby.searchingTitle')}
        message={t('cameras.nearby.searchingMessage')}
      />
    );
  const hasIllustration = devices.length === 0 && !(isCompactHeight && isHintVisible);
  return (
    <InstructionLayout instruction={instruction}>
      {devices.map((device) => (
        <NearbyRow key={device.deviceId} device={device} onPress={() => onSelect(device)} />
      ))}
      {hasIllustration ? <SearchIllustration /> : <ProgressLine text={t('cameras.nearby.stillSearching')} />}
      {isHintVisible && <SameWifiHint />}
    </InstructionLayout>
  );
}

function NearbyRow({ device, onPress }: { device: NearbyDevice; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const { isLargeText } = useLayout();
  const isReady = device.status === 'ready';
  return (
    <Card style={layoutStyles.row} onPress={onPress}>
      {!isLargeText && <IconBadge icon={Baby} tone={isReady ? 'accent' : 'neutral'} />}
      <View style={layoutStyles.fill}>
        <AppText variant="headline">{device.name}</AppText>
        <PresenceLine text={t(`cameras.nearby.status.${device.status}`)} isVerified={isReady} />
      </View>
      <Icon icon={ChevronRight} color="textSecondary" />
    </Card>
  );
}
