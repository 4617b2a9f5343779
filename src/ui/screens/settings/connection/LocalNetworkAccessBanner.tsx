import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnapshot } from 'valtio';
import { Banner } from '../../../components/Banner';
import { useAppServices } from '../../../contexts';
import { useOpenSystemSettings } from '../useOpenSystemSettings';

export function LocalNetworkAccessBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { permissions, platform } = useAppServices();
  const { statuses } = useSnapshot(permissions.state);
  const openSystemSettings = useOpenSystemSettings();
  const isIos = platform.systemSettings.operatingSystem === 'ios';

  // iOS can revoke this permission without ending the app, and only a request reveals that.
  useEffect(() => {
    if (isIos) void permissions.request('localNetwork');
  }, [isIos, permissions]);

  if (statuses.localNetwork !== 'denied') return null;
  return (
    <Banner
      icon={WifiOff}
      tone="danger"
      title={t('settings.connectionHelp.accessDenied')}
      message={t('setup.permissions.localNetwork.denied')}
      action={{ label: t('common.openSettings'), onPress: () => openSystemSettings('app') }}
    />
  );
}
