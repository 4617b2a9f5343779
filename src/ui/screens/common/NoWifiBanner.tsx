import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnapshot } from 'valtio';
import { Banner } from '../../components/Banner';
import { useAppServices } from '../../contexts';
import { useStackNavigation } from '../../navigation/Stack';

export function NoWifiBanner(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { isOnWifi } = useSnapshot(useAppServices().network.state);
  if (isOnWifi) return null;
  return (
    <Banner
      icon={WifiOff}
      tone="danger"
      title={t('common.noWifi.title')}
      message={t('common.noWifi.message')}
      action={{ label: t('common.noWifi.action'), onPress: () => navigation.navigate('ConnectionHelp') }}
    />
  );
}
