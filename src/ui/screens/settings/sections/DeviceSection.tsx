import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Languages from 'lucide-react-native/icons/languages';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnapshot } from 'valtio';
import type { Role } from '../../../../core/models/role';
import { LANGUAGES, NATIVE_LANGUAGE_NAMES } from '../../../../i18n/languages';
import { ListRow } from '../../../components/ListRow';
import { ListSection } from '../../../components/ListSection';
import { useAppServices } from '../../../contexts';
import { useStackNavigation } from '../../../navigation/Stack';
import { DeviceNameSheet } from '../DeviceNameSheet';

export function DeviceSection({ deviceRole }: { deviceRole: Role }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { name, language } = useSnapshot(useAppServices().profile.state);
  const [isRenaming, setIsRenaming] = useState(false);
  const selectedLanguage = LANGUAGES.find((candidate) => candidate === language);
  return (
    <>
      <ListSection title={t('settings.sections.device')}>
        <ListRow
          icon={Pencil}
          label={t('common.name.label')}
          value={name}
          onPress={() => setIsRenaming(true)}
        />
        <ListRow
          icon={ArrowLeftRight}
          label={t('settings.role.title')}
          value={t(`common.role.${deviceRole}`)}
          onPress={() => navigation.navigate('RoleChoice')}
        />
        <ListRow
          icon={Languages}
          label={t('settings.language.title')}
          value={selectedLanguage ? NATIVE_LANGUAGE_NAMES[selectedLanguage] : t('settings.language.system')}
          onPress={() => navigation.navigate('Language')}
        />
      </ListSection>
      {isRenaming && <DeviceNameSheet onClose={() => setIsRenaming(false)} />}
    </>
  );
}
