import Lock from 'lucide-react-native/icons/lock';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useParentServices } from '../../../contexts';
import { useLockView } from '../lock/useLockView';
import { useIsMonitoring } from '../useIsMonitoring';
import { ViewAction, type ViewActionVariant } from './ViewAction';

/** Both are disabled while nothing is monitored, because either screen would suggest a running monitor. */
export function NightAndLockActions({ variant }: { variant: ViewActionVariant }): ReactElement {
  const { t } = useTranslation();
  const { liveView } = useParentServices();
  const isIdle = !useIsMonitoring();
  const lockView = useLockView();
  return (
    <>
      <ViewAction
        variant={variant}
        icon={Moon}
        label={t('monitor.controls.night')}
        disabled={isIdle}
        onPress={() => liveView.setNightMode(true)}
      />
      <ViewAction
        variant={variant}
        icon={Lock}
        label={t('monitor.controls.lock')}
        disabled={isIdle}
        onPress={lockView}
      />
    </>
  );
}
