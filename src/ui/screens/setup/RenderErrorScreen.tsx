import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnapshot } from 'valtio';
import { Button } from '../../components/Button';
import { MessageState } from '../../components/MessageState';
import { Screen } from '../../components/Screen';
import { useAppServices } from '../../contexts';

/** Rendering is retried automatically, because the device may be unattended. */
const RETRY_INTERVAL_MS = 5_000;

export function RenderErrorScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  const { roles, systemResources } = useAppServices();
  const { activeRole } = useSnapshot(systemResources.state);

  useEffect(() => {
    const interval = setInterval(onRetry, RETRY_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [onRetry]);

  // Without the alarm panel, this is the only way to end an alarm.
  function stopMonitoring(): void {
    const { phase } = roles.state;
    if (phase.name === 'parent') phase.services.stopAllMonitoring();
  }

  return (
    <Screen
      footer={
        <>
          <Button label={t('common.tryAgain')} onPress={onRetry} />
          {activeRole === 'parent' && (
            <Button label={t('alarm.stopUnnamed')} variant="plain" onPress={stopMonitoring} />
          )}
        </>
      }
    >
      <MessageState
        icon={TriangleAlert}
        tone="danger"
        title={t('setup.renderError.title')}
        message={t(`setup.renderError.message.${activeRole ?? 'inactive'}`)}
      />
    </Screen>
  );
}
