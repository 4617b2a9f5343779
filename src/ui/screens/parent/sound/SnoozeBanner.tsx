import AudioLines from 'lucide-react-native/icons/audio-lines';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { useSnoozeOffer } from './useSnoozeOffer';

export function SnoozeBanner(): ReactElement | null {
  const { t } = useTranslation();
  const offer = useSnoozeOffer();
  if (!offer) return null;
  return (
    <Banner
      icon={AudioLines}
      title={t('monitor.sound.mutedAlert', {
        names: offer.cameraNames.join(t('common.format.listSeparator')),
      })}
      action={{ label: t('monitor.sound.snooze'), onPress: offer.snoozeCameras }}
    />
  );
}
