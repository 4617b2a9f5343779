import type { i18n as I18n } from 'i18next';
import type { Alert } from '../core/models/events';
import type { Formatters } from '../i18n/createFormatters';

interface AlertText {
  title: string;
  body: string;
}

export function describeAlert(alert: Alert, { t }: I18n, { formatPercent }: Formatters): AlertText {
  switch (alert.type) {
    case 'sound':
    case 'overheating':
      return {
        title: t(`notifications.${alert.type}.title`, { name: alert.cameraName }),
        body: t(`notifications.${alert.type}.body`),
      };
    case 'playbackInterrupted':
    case 'volumeLow':
      return { title: t(`notifications.${alert.type}.title`), body: t(`notifications.${alert.type}.body`) };
    case 'lowBattery': {
      const percent = formatPercent(alert.batteryLevel);
      const title =
        alert.cameraName === null
          ? t('notifications.lowBattery.ownTitle', { percent })
          : t('notifications.lowBattery.cameraTitle', { name: alert.cameraName, percent });
      return { title, body: t('notifications.lowBattery.body') };
    }
    case 'externalOutput': {
      const body = alert.deviceName
        ? t('notifications.externalOutput.body', { deviceName: alert.deviceName })
        : t('notifications.externalOutput.unnamedBody');
      return { title: t('notifications.externalOutput.title'), body };
    }
    case 'premiumEnded': {
      const names = alert.stoppedCameraNames.join(t('common.format.listSeparator'));
      return {
        title: t('notifications.premiumEnded.title'),
        body: t('notifications.premiumEnded.body', { names }),
      };
    }
  }
}

/** An alert replaces the earlier notification of its type for the same camera. */
export function getAlertId(alert: Alert): string {
  if (alert.type === 'sound') return `${alert.type}-${alert.cameraId}`;
  return 'cameraName' in alert ? `${alert.type}-${alert.cameraName ?? ''}` : alert.type;
}
