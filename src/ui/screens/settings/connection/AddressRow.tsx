import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnapshot } from 'valtio';
import { useAppServices } from '../../../contexts';
import { NetworkFactRow } from './NetworkFactRow';

export function AddressRow(): ReactElement {
  const { t } = useTranslation();
  const { addresses, isOnWifi } = useSnapshot(useAppServices().network.state);
  return (
    <NetworkFactRow
      label={t('settings.connectionHelp.address')}
      value={isOnWifi ? addresses.map(({ address }) => address).join('\n') : t('common.noWifi.title')}
      isHealthy={isOnWifi}
    />
  );
}
