import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FREE_LIMITS } from '../../../core/models/limits';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { Sheet } from '../../components/Sheet';
import { useParentServices } from '../../contexts';
import { useStackNavigation } from '../../navigation/Stack';
import { getCameraStatusText } from './getCameraStatusText';
import { useMonitoredCameras } from './useMonitoredCameras';
import { usePairedCamera } from './usePairedCamera';

interface SwapCameraSheetProps {
  cameraId: string;
  onClose: () => void;
}

/** Asks which monitored camera stops, so that `cameraId` can start within the plan's limit. */
export function SwapCameraSheet({ cameraId, onClose }: SwapCameraSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { monitoring } = useParentServices();
  const requestedCamera = usePairedCamera(cameraId);
  const monitoredCameras = useMonitoredCameras();
  if (!requestedCamera) return null;

  function replaceCamera(stoppedCameraId: string): void {
    monitoring.stopMonitoring(stoppedCameraId);
    monitoring.startMonitoring(cameraId);
    onClose();
  }

  function openPremium(): void {
    onClose();
    navigation.navigate('Premium', { requestedCameraId: cameraId });
  }

  return (
    <Sheet
      title={t('status.swap.title', { name: requestedCamera.name })}
      subtitle={t('status.swap.subtitle', { count: FREE_LIMITS.maxLiveCameras })}
      onClose={onClose}
    >
      <ListSection variant="raised">
        {monitoredCameras.map(({ id, name, link }) => (
          <ListRow
            key={id}
            label={t('status.swap.stopCamera', { name })}
            description={getCameraStatusText(t, link).title}
            trailing={<Icon icon={ArrowLeftRight} color="textSecondary" />}
            onPress={() => replaceCamera(id)}
          />
        ))}
      </ListSection>
      <Button label={t('status.swap.premium')} icon={Sparkles} variant="premium" onPress={openPremium} />
    </Sheet>
  );
}
