import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnapshot } from 'valtio';
import { Banner } from '../../components/Banner';
import { useAppServices } from '../../contexts';
import { useStackNavigation } from '../../navigation/Stack';

export function NoWifiBanner({ hasAction = true }: { hasAction?: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { isOnWifi } = useSnapshot(useAppServices().network.state);
  if (isOnWifi) return null;

  const action = { label: t('common.noWifi.action'), onPress: () => navigation.navigate('ConnectionHelp') };
  return (
    <Banner
      icon={WifiOff}
      tone="danger"
      title={t('common.noWifi.title')}
      message={t('common.noWifi.message')}
      action={hasAction ? action : undefined}
    />
  );
}
