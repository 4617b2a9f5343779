import CloudOff from 'lucide-react-native/icons/cloud-off';
import Eye from 'lucide-react-native/icons/eye';
import Lock from 'lucide-react-native/icons/lock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import VideoOff from 'lucide-react-native/icons/video-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { MessageState } from '../../components/MessageState';
import { Screen } from '../../components/Screen';
import { PageHeader } from './PageHeader';

const TOPICS = [
  { name: 'noData', icon: CloudOff },
  { name: 'encrypted', icon: Lock },
  { name: 'noRecording', icon: VideoOff },
  { name: 'viewers', icon: Eye },
] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<PageHeader title={t('settings.privacy.title')} />}>
      <View>
        <MessageState icon={ShieldCheck} title={t('settings.privacy.headline')} />
      </View>
      <ListSection>
        {TOPICS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            label={t(`settings.privacy.${name}.title`)}
            description={t(`settings.privacy.${name}.description`)}
          />
        ))}
      </ListSection>
    </Screen>
  );
}
