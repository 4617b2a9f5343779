import MoonStar from 'lucide-react-native/icons/moon-star';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnapshot } from 'valtio';
import type { PairedDevice } from '../../../core/models/records';
import { Banner } from '../../components/Banner';
import { useStackNavigation } from '../../navigation/Stack';
import { useRoleServices } from './useRoleServices';

interface NightCheckBannerProps {
  /** False on a locked view, where only a failing item shows. */
  hasAction?: boolean;
}

/** After the first pairing, offers the night check until it is opened, and names the first item that fails. */
export const NightCheckBanner = memo(function NightCheckBanner({
  hasAction = true,
}: NightCheckBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const services = useRoleServices();
  const pairings: { devices: PairedDevice[] } =
    'cameras' in services ? services.cameras.state : services.pairedParents.state;
  const { devices } = useSnapshot(pairings);
  const { items, hasBeenSeen } = useSnapshot(services.nightCheck.state);
  if (devices.length === 0) return null;

  const action = { label: t('settings.nightCheck.title'), onPress: () => navigation.navigate('NightCheck') };
  const failedItem = items.find(({ result }) => result === 'failed');
  if (failedItem) {
    const title = t(`settings.nightCheck.items.${failedItem.name}.problem`);
    return <Banner icon={TriangleAlert} title={title} action={hasAction ? action : undefined} />;
  }
  return hasBeenSeen || !hasAction ? null : (
    <Banner icon={MoonStar} title={t('settings.nightCheck.offer')} action={action} />
  );
});
