import QrCode from 'lucide-react-native/icons/qr-code';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnapshot } from 'valtio';
import { Button } from '../../../components/Button';
import { ListSection } from '../../../components/ListSection';
import { MessageState } from '../../../components/MessageState';
import { Screen } from '../../../components/Screen';
import { useAppServices, useBabyServices } from '../../../contexts';
import { useStackNavigation } from '../../../navigation/Stack';
import { NoWifiBanner } from '../../common/NoWifiBanner';
import { PageHeader } from '../PageHeader';
import { PairedParentRow } from './PairedParentRow';

export function PairedParentsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { pairedParents, pairing } = useBabyServices();
  const { devices } = useSnapshot(pairedParents.state);
  const { isOnWifi } = useSnapshot(useAppServices().network.state);

  function startPairing(): void {
    navigation.popTo('BabyHome');
    pairing.openOffer();
  }

  return (
    <Screen
      header={<PageHeader title={t('settings.pairedParents.title')} />}
      footer={
        <Button
          label={t('baby.pairing.title')}
          icon={QrCode}
          variant={devices.length === 0 ? 'primary' : 'secondary'}
          disabled={!isOnWifi}
          onPress={startPairing}
        />
      }
    >
      <NoWifiBanner />
      {devices.length === 0 ? (
        <MessageState
          icon={Users}
          title={t('settings.pairedParents.empty.title')}
          message={t('settings.pairedParents.empty.message')}
        />
      ) : (
        <ListSection footer={t('settings.pairedParents.footer')}>
          {devices.map((parent) => (
            <PairedParentRow key={parent.id} parent={parent} />
          ))}
        </ListSection>
      )}
    </Screen>
  );
}
