import MicOff from 'lucide-react-native/icons/mic-off';
import ThermometerSun from 'lucide-react-native/icons/thermometer-sun';
import Unplug from 'lucide-react-native/icons/unplug';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnapshot } from 'valtio';
import { Banner } from '../../../components/Banner';
import { useAppServices, useBabyServices } from '../../../contexts';
import { NightCheckBanner } from '../../common/NightCheckBanner';
import { NoWifiBanner } from '../../common/NoWifiBanner';

/** The Baby Device's warnings, the most serious first. */
export function BabyBanners(): ReactElement {
  const { t } = useTranslation();
  const { microphone, pairedParents } = useBabyServices();
  const { microphoneState } = useSnapshot(microphone.state);
  const { isCharging, thermalState } = useSnapshot(useAppServices().power.state);
  const isPaired = useSnapshot(pairedParents.state).devices.length > 0;
  return (
    <>
      <NoWifiBanner />
      {microphoneState !== 'active' && (
        <Banner
          icon={MicOff}
          tone="danger"
          title={t(`baby.microphone.${microphoneState}.title`)}
          message={t(`baby.microphone.${microphoneState}.message`)}
        />
      )}
      {thermalState === 'serious' && (
        <Banner icon={ThermometerSun} title={t('baby.heat.title')} message={t('baby.heat.message')} />
      )}
      <NightCheckBanner />
      {!isPaired && !isCharging && (
        <Banner
          icon={Unplug}
          title={t('settings.nightCheck.items.charging.problem')}
          message={t('settings.nightCheck.items.charging.fix')}
        />
      )}
    </>
  );
}
