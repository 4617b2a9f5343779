import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnapshot } from 'valtio';
import { Button } from '../../../components/Button';
import { useAppServices, useBabyServices } from '../../../contexts';

export function NewPinButton({ variant }: { variant: 'primary' | 'secondary' }): ReactElement {
  const { t } = useTranslation();
  const { pairing } = useBabyServices();
  const { isOnWifi } = useSnapshot(useAppServices().network.state);
  return (
    <Button
      label={t('baby.pairing.newPin')}
      icon={RefreshCw}
      variant={variant}
      disabled={!isOnWifi}
      onPress={() => pairing.openOffer()}
    />
  );
}
