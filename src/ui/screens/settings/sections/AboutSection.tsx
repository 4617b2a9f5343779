import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnapshot } from 'valtio';
import type { Role } from '../../../../core/models/role';
import { ListRow } from '../../../components/ListRow';
import { ListSection } from '../../../components/ListSection';
import { useAppServices } from '../../../contexts';
import { useStackNavigation } from '../../../navigation/Stack';

export function AboutSection({ deviceRole }: { deviceRole: Role }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { premium } = useSnapshot(useAppServices().profile.state);
  return (
    <ListSection title={t('settings.sections.about')}>
      {deviceRole === 'parent' && (
        <ListRow
          icon={Sparkles}
          label={t('common.premium')}
          value={premium ? t('settings.plan.premium') : t('settings.plan.free')}
          onPress={() => navigation.navigate('Premium')}
        />
      )}
      <ListRow
        icon={ShieldCheck}
        label={t('settings.privacy.title')}
        onPress={() => navigation.navigate('Privacy')}
      />
      <ListRow
        icon={Wifi}
        label={t('settings.connectionHelp.title')}
        onPress={() => navigation.navigate('ConnectionHelp')}
      />
    </ListSection>
  );
}
