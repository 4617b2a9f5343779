import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnapshot } from 'valtio';
import { ListSection } from '../../../components/ListSection';
import { useBabyServices } from '../../../contexts';
import { AddressRow } from './AddressRow';
import { NetworkFactRow } from './NetworkFactRow';

export function BabyNetworkFacts(): ReactElement {
  const { t } = useTranslation();
  const { advertiser, viewers } = useBabyServices();
  const { isPublished } = useSnapshot(advertiser.state);
  const liveCount = useSnapshot(viewers.state).viewers.filter(({ status }) => status === 'live').length;
  return (
    <ListSection title={t('settings.connectionHelp.factsTitle')}>
      <AddressRow />
      <NetworkFactRow
        label={t('settings.connectionHelp.discoverable')}
        value={isPublished ? t('settings.connectionHelp.yes') : t('settings.connectionHelp.no')}
        isHealthy={isPublished}
      />
      <NetworkFactRow
        label={t('settings.connectionHelp.parentsConnected')}
        value={liveCount}
        isHealthy={liveCount > 0}
      />
    </ListSection>
  );
}
