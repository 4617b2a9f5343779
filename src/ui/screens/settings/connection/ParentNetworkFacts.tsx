import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnapshot } from 'valtio';
import { ListSection } from '../../../components/ListSection';
import { useParentServices } from '../../../contexts';
import { AddressRow } from './AddressRow';
import { NetworkFactRow } from './NetworkFactRow';

export function ParentNetworkFacts(): ReactElement {
  const { t } = useTranslation();
  const { discovery, presence } = useParentServices();
  const foundCount = useSnapshot(discovery.state).devices.length;
  const { presenceByDeviceId } = useSnapshot(presence.state);
  const reachedCount = Object.values(presenceByDeviceId).filter((result) => result !== 'unreachable').length;

  useEffect(() => {
    discovery.requestRescan();
    return presence.startProbing('cameraList');
  }, [discovery, presence]);

  return (
    <ListSection title={t('settings.connectionHelp.factsTitle')}>
      <AddressRow />
      <NetworkFactRow
        label={t('settings.connectionHelp.camerasFound')}
        value={foundCount}
        isHealthy={foundCount > 0}
      />
      <NetworkFactRow
        label={t('settings.connectionHelp.camerasReached')}
        value={reachedCount}
        isHealthy={reachedCount > 0 && reachedCount >= foundCount}
      />
    </ListSection>
  );
}
