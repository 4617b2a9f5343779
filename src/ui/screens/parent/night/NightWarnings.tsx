import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnapshot } from 'valtio';
import { useAppServices, useParentServices } from '../../../contexts';
import { useDeviceWarnings } from '../live/useDeviceWarnings';
import { NightLabel } from './NightLabel';

/** The live views' banners, as dim lines of text. */
export function NightWarnings(): ReactElement {
  const { t } = useTranslation();
  const { isOnWifi } = useSnapshot(useAppServices().network.state);
  const warnings = useDeviceWarnings();
  const { items } = useSnapshot(useParentServices().nightCheck.state);
  const failedItem = items.find(({ result }) => result === 'failed');
  return (
    <>
      {!isOnWifi && <NightLabel icon={WifiOff} text={t('common.noWifi.title')} color="nightDanger" />}
      {warnings.map(({ id, icon, title }) => (
        <NightLabel key={id} icon={icon} text={title} color="nightDanger" />
      ))}
      {warnings.length === 0 && failedItem && (
        <NightLabel icon={TriangleAlert} text={t(`settings.nightCheck.items.${failedItem.name}.problem`)} />
      )}
    </>
  );
}
