import Baby from 'lucide-react-native/icons/baby';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DiscoveredDevice } from '../../../../core/parent/discovery/DiscoveryService';
import { ListRow } from '../../../components/ListRow';
import { ListSection } from '../../../components/ListSection';
import { Sheet } from '../../../components/Sheet';

interface OfferPickerProps {
  devices: DiscoveredDevice[];
  onSelect: (deviceId: string) => void;
  onClose: () => void;
}

export function OfferPicker({ devices, onSelect, onClose }: OfferPickerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('cameras.pin.pickerTitle')} subtitle={t('cameras.pin.pickerMessage')} onClose={onClose}>
      <ListSection variant="raised">
        {devices.map(({ deviceId, name }) => (
          <ListRow key={deviceId} icon={Baby} label={name} onPress={() => onSelect(deviceId)} />
        ))}
      </ListSection>
    </Sheet>
  );
}
