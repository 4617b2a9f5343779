import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_PAIRED_CAMERAS } from '../../../../core/models/limits';
import { Button } from '../../../components/Button';
import { Header } from '../../../components/Header';
import { MessageState } from '../../../components/MessageState';
import { Screen } from '../../../components/Screen';

export function LimitStep({ onBack }: { onBack: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      header={<Header title={t('cameras.add')} onBack={onBack} />}
      footer={<Button label={t('cameras.limit.back')} onPress={onBack} />}
    >
      <MessageState
        icon={Video}
        title={t('cameras.limit.title')}
        message={t('cameras.limit.message', { maxCameraCount: MAX_PAIRED_CAMERAS })}
      />
    </Screen>
  );
}
