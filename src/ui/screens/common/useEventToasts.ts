import type { TFunction } from 'i18next';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type { Alert, Notice } from '../../../core/models/events';
import { showToast } from '../../components/showToast';
import { useAppServices } from '../../contexts';

function showNotice(t: TFunction, notice: Notice): void {
  switch (notice.type) {
    case 'saveFailed':
    case 'storeUnavailable':
      showToast('error', t(`notices.${notice.type}.title`), t(`notices.${notice.type}.message`));
      break;
    case 'settingsReverted':
      showToast('error', t('notices.settingsReverted.title'), t(`notices.settingsReverted.${notice.reason}`));
      break;
    case 'talkbackFailed':
      showToast('error', t('notices.talkbackFailed.title'), t(`notices.talkbackFailed.${notice.reason}`));
      break;
    case 'stoppedBeforeLive': {
      const names = notice.cameraNames.join(t('common.format.listSeparator'));
      showToast(
        'info',
        t('notices.stoppedBeforeLive.title', { names }),
        t('notices.stoppedBeforeLive.message'),
      );
      break;
    }
  }
}

/** Every other alert reports a lasting state, which the screens show themselves. */
function showAlert(t: TFunction, alert: Alert): void {
  if (alert.type !== 'premiumEnded') return;
  const names = alert.stoppedCameraNames.join(t('common.format.listSeparator'));
  showToast('error', t('notifications.premiumEnded.title'), t('notifications.premiumEnded.body', { names }));
}

export function useEventToasts(): void {
  const { t } = useTranslation();
  const { events } = useAppServices();
  useEffect(() => events.on('notice', (notice) => showNotice(t, notice)), [events, t]);
  useEffect(() => events.on('alert', (alert) => showAlert(t, alert)), [events, t]);
}
