import { useIsFocused } from '@react-navigation/native';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSnapshot } from 'valtio';
import type { DiscoveredDevice } from '../../../../core/parent/discovery/DiscoveryService';
import { Header } from '../../../components/Header';
import { MessageState } from '../../../components/MessageState';
import { Screen } from '../../../components/Screen';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useAndroidBack } from '../../../components/useAndroidBack';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { useAppServices } from '../../../contexts';
import { useStackNavigation } from '../../../navigation/Stack';
import { useLayout } from '../../../theme/useLayout';
import { SameWifiHint } from '../SameWifiHint';
import { useProbing } from '../useProbing';
import { NearbyTab } from './NearbyTab';
import { PinTab } from './PinTab';
import { QrTab } from './QrTab';
import type { PairingSuccess } from './usePairingRun';

const METHODS = ['nearby', 'pin', 'qr'] as const;

interface Selection {
  method: (typeof METHODS)[number];
  /** The device chosen in the Nearby tab, whose PIN is asked for next. */
  device?: DiscoveredDevice;
}

interface PairingStepProps {
  title: string;
  onPaired: (success: PairingSuccess) => void;
}

export function PairingStep({ title, onPaired }: PairingStepProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const isFocused = useIsFocused();
  const { isOnWifi } = useSnapshot(useAppServices().network.state);
  const { isPhoneLandscape, isLargeText } = useLayout();
  const [{ method, device }, setSelection] = useState<Selection>({ method: 'pin' });
  useProbing('pairing');
  useAndroidBack(goBack, isFocused && device !== undefined);

  function goBack(): void {
    if (device) setSelection({ method });
    else navigation.goBack();
  }

  function renderTab(): ReactElement {
    if (!isOnWifi) return <NoWifiState />;
    if (method === 'qr')
      return <QrTab onPaired={onPaired} onUsePin={() => setSelection({ method: 'pin' })} />;
    if (method === 'pin' || device) return <PinTab key={method} device={device} onPaired={onPaired} />;
    return <NearbyTab onSelect={(selectedDevice) => setSelection({ method, device: selectedDevice })} />;
  }

  const tabs = (
    <SegmentedControl
      role="tablist"
      label={t('cameras.methods.label')}
      options={METHODS.map((value) => ({ value, label: t(`cameras.methods.${value}`) }))}
      value={method}
      disabled={!isOnWifi}
      onChange={(value) => setSelection({ method: value })}
      style={isPhoneLandscape && (isLargeText ? styles.largeHeaderTabs : styles.headerTabs)}
    />
  );
  const header = isPhoneLandscape ? (
    <Header onBack={goBack} trailing={tabs} />
  ) : (
    <Header title={title} onBack={goBack} />
  );
  return (
    <Screen header={header}>
      {!isPhoneLandscape && tabs}
      {renderTab()}
    </Screen>
  );
}

function NoWifiState(): ReactElement {
  const { t } = useTranslation();
  const title = t('cameras.failures.noWifi.title');
  useAnnouncement(title);
  return (
    <MessageState icon={WifiOff} tone="danger" title={title} message={t('cameras.failures.noWifi.message')}>
      <SameWifiHint />
    </MessageState>
  );
}

const styles = StyleSheet.create({ headerTabs: { width: 300 }, largeHeaderTabs: { width: 440 } });
