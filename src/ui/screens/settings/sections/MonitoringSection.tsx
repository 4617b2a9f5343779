import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnapshot } from 'valtio';
import { ListRow } from '../../../components/ListRow';
import { ListSection } from '../../../components/ListSection';
import { useBabyServices } from '../../../contexts';
import { useStackNavigation } from '../../../navigation/Stack';
import { NightCheckRow } from './NightCheckRow';

export function MonitoringSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { devices } = useSnapshot(useBabyServices().pairedParents.state);
  return (
    <ListSection title={t('settings.sections.monitoring')}>
      <ListRow
        icon={Users}
        label={t('settings.pairedParents.title')}
        value={`${devices.length}`}
        onPress={() => navigation.navigate('PairedParents')}
      />
      <NightCheckRow />
    </ListSection>
  );
}
