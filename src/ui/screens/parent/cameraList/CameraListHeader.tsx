import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_PAIRED_CAMERAS } from '../../../../core/models/limits';
import { IconButton } from '../../../components/IconButton';
import { LargeHeader } from '../../../components/LargeHeader';
import { useStackNavigation } from '../../../navigation/Stack';

export function CameraListHeader({ pairedCount }: { pairedCount: number }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <LargeHeader
      title={t('cameras.list.title')}
      subtitle={t('cameras.list.pairedCount', { pairedCount, maxCount: MAX_PAIRED_CAMERAS })}
      trailing={
        <>
          {pairedCount > 0 && (
            <IconButton
              icon={Plus}
              label={t('cameras.add')}
              onPress={() => navigation.navigate('AddCamera')}
            />
          )}
          <IconButton
            icon={Settings}
            label={t('common.settings')}
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      }
    />
  );
}
