import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnapshot } from 'valtio';
import { ListRow } from '../../../components/ListRow';
import { useStackNavigation } from '../../../navigation/Stack';
import { useRoleServices } from '../../common/useRoleServices';

export function NightCheckRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { items } = useSnapshot(useRoleServices().nightCheck.state);
  const failedCount = items.filter(({ result }) => result === 'failed').length;
  return (
    <ListRow
      icon={BellRing}
      label={t('settings.nightCheck.title')}
      value={failedCount > 0 ? t('settings.nightCheck.failed', { count: failedCount }) : undefined}
      onPress={() => navigation.navigate('NightCheck')}
    />
  );
}
