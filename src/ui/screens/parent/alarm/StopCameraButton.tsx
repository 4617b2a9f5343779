import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { useParentServices } from '../../../contexts';
import type { DisplayedAlarm } from './useAlarms';

interface StopCameraButtonProps {
  alarm: DisplayedAlarm;
  variant: 'plain' | 'scrim';
  /** Omits the camera's name, beside text that has it. */
  hasShortLabel?: boolean;
  disabled?: boolean;
}

export function StopCameraButton({
  alarm,
  variant,
  hasShortLabel = false,
  disabled,
}: StopCameraButtonProps): ReactElement {
  const { t } = useTranslation();
  const { monitoring } = useParentServices();
  const fullLabel = t('alarm.stop', { name: alarm.cameraName });
  return (
    <Button
      isCompact
      variant={variant}
      label={hasShortLabel ? t('alarm.stopUnnamed') : fullLabel}
      aria-label={fullLabel}
      disabled={disabled}
      onPress={() => monitoring.stopMonitoring(alarm.cameraId)}
    />
  );
}
