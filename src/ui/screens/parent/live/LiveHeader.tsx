import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnapshot } from 'valtio';
import { Button } from '../../../components/Button';
import { Header } from '../../../components/Header';
import { useParentServices } from '../../../contexts';
import { useStackNavigation } from '../../../navigation/Stack';

export function LiveHeader({ title, onStop }: { title: string; onStop: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { isLocked } = useSnapshot(useParentServices().liveView.state);
  if (isLocked) return <Header title={title} titleIcon={Lock} />;
  return (
    <Header
      title={title}
      onBack={() => navigation.goBack()}
      trailing={<Button isCompact variant="surface" label={t('common.stop')} onPress={onStop} />}
    />
  );
}
