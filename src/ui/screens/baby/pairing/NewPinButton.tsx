import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnapshot } from 'valtio';
import { Button } from '../../../components/Button';
import { useAppServices, useBabyServices } from '../../../contexts';

interface NewPinButtonProps {
  variant: 'primary' | 'secondary';
  isCompact?: boolean;
}

export function NewPinButton(props: NewPinButtonProps): ReactElement {
  const { t } = useTranslation();
  const { pairing } = useBabyServices();
  const { isOnWifi } = useSnapshot(useAppServices().network.state);
  return (
    <Button
      {...props}
      label={t('baby.pairing.newPin')}
      icon={RefreshCw}
      disabled={!isOnWifi}
      onPress={() => pairing.openOffer()}
    />
  );
}
