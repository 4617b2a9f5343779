import AudioWaveform from 'lucide-react-native/icons/audio-waveform';
import Baby from 'lucide-react-native/icons/baby';
import Heart from 'lucide-react-native/icons/heart';
import Lamp from 'lucide-react-native/icons/lamp';
import Moon from 'lucide-react-native/icons/moon';
import OctagonX from 'lucide-react-native/icons/octagon-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Role } from '../../../../core/models/role';
import { ListRow } from '../../../components/ListRow';
import { ListSection } from '../../../components/ListSection';
import { useAppServices } from '../../../contexts';

const ADVICE = [
  { name: 'reach', icon: Baby },
  { name: 'doNotDisturb', icon: Moon },
  { name: 'light', icon: Lamp },
  { name: 'feedback', icon: AudioWaveform },
  { name: 'forceStop', icon: OctagonX },
  { name: 'supervision', icon: Heart },
] as const;

export function NightAdvice({ deviceRole }: { deviceRole: Role }): ReactElement {
  const { t } = useTranslation();
  const { operatingSystem } = useAppServices().platform.systemSettings;
  const isAndroidParent = deviceRole === 'parent' && operatingSystem === 'android';
  const advice = ADVICE.filter(({ name }) => name !== 'forceStop' || isAndroidParent);
  return (
    <ListSection title={t('settings.nightCheck.adviceTitle')}>
      {advice.map(({ name, icon }) => (
        <ListRow
          key={name}
          icon={icon}
          label={t(`settings.nightCheck.advice.${name}.title`)}
          description={t(`settings.nightCheck.advice.${name}.description`)}
        />
      ))}
    </ListSection>
  );
}
