import RadioTower from 'lucide-react-native/icons/radio-tower';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Role } from '../../../../core/models/role';
import { ListRow } from '../../../components/ListRow';
import { ListSection } from '../../../components/ListSection';
import { Screen } from '../../../components/Screen';
import { PageHeader } from '../PageHeader';
import { BabyNetworkFacts } from './BabyNetworkFacts';
import { LocalNetworkAccessBanner } from './LocalNetworkAccessBanner';
import { ParentNetworkFacts } from './ParentNetworkFacts';

const ADVICE = [
  { name: 'sameWifi', icon: Wifi },
  { name: 'vpn', icon: ShieldOff },
  { name: 'hotspot', icon: RadioTower },
] as const;

export function ConnectionHelpScreen({ deviceRole }: { deviceRole: Role }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<PageHeader title={t('settings.connectionHelp.title')} />}>
      <LocalNetworkAccessBanner />
      {deviceRole === 'baby' ? <BabyNetworkFacts /> : <ParentNetworkFacts />}
      <ListSection title={t('settings.connectionHelp.adviceTitle')}>
        {ADVICE.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            label={t(`settings.connectionHelp.advice.${name}.title`)}
            description={t(`settings.connectionHelp.advice.${name}.description`)}
          />
        ))}
      </ListSection>
    </Screen>
  );
}
