import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnapshot } from 'valtio';
import { useAppServices } from '../../../contexts';
import { useDeviceWarnings } from '../live/useDeviceWarnings';
import { NightLabel } from './NightLabel';

/** The live views' banners, as dim lines of text. */
export function NightWarnings(): ReactElement {
  const { t } = useTranslation();
  const { isOnWifi } = useSnapshot(useAppServices().network.state);
  const warnings = useDeviceWarnings();
  return (
    <>
      {!isOnWifi && <NightLabel icon={WifiOff} text={t('common.noWifi.title')} color="nightDanger" />}
      {warnings.map(({ id, icon, title }) => (
        <NightLabel key={id} icon={icon} text={title} color="nightDanger" />
      ))}
    </>
  );
}
