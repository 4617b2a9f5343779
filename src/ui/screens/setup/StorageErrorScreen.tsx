import type { LucideIcon } from 'lucide-react-native';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import Eraser from 'lucide-react-native/icons/eraser';
import KeyRound from 'lucide-react-native/icons/key-round';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AppStartup, StartupFailure } from '../../../core/app/AppStartup';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { MessageState } from '../../components/MessageState';
import { OverlayHost } from '../../components/OverlayHost';
import { Screen } from '../../components/Screen';
import { useAnnouncement } from '../../components/useAnnouncement';

const FAILURE_ICONS: Record<StartupFailure, LucideIcon> = {
  databaseUnreadable: TriangleAlert,
  databaseTooNew: CircleArrowUp,
  secretStoreUnavailable: KeyRound,
};

interface StorageErrorScreenProps {
  reason: StartupFailure;
  startup: AppStartup;
}

/** Shown instead of the app, so no services are available here. */
export function StorageErrorScreen({ reason, startup }: StorageErrorScreenProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirmingErase, setIsConfirmingErase] = useState(false);
  // Erasing removes the database, which cannot repair the secret store.
  const canErase = reason !== 'secretStoreUnavailable';
  const title = t(`setup.storageError.${reason}.title`);
  useAnnouncement(title);
  return (
    <OverlayHost>
      <Screen
        footer={
          <>
            <Button label={t('common.tryAgain')} onPress={() => startup.retry()} />
            {canErase && (
              <Button
                label={t('setup.storageError.erase.action')}
                variant="plain"
                onPress={() => setIsConfirmingErase(true)}
              />
            )}
          </>
        }
      >
        <MessageState
          icon={FAILURE_ICONS[reason]}
          tone="danger"
          title={title}
          message={t(`setup.storageError.${reason}.message`)}
        />
      </Screen>
      {isConfirmingErase && (
        <ConfirmDialog
          isDestructive
          icon={Eraser}
          title={t('setup.storageError.erase.title')}
          message={t('setup.storageError.erase.message')}
          confirmLabel={t('setup.storageError.erase.confirm')}
          onConfirm={() => startup.eraseAndRetry()}
          onCancel={() => setIsConfirmingErase(false)}
        />
      )}
    </OverlayHost>
  );
}
