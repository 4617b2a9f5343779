import type { LucideIcon } from 'lucide-react-native';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import Headphones from 'lucide-react-native/icons/headphones';
import Thermometer from 'lucide-react-native/icons/thermometer';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { useTranslation } from 'react-i18next';
import { useSnapshot } from 'valtio';
import { listDeviceWarnings, type DeviceWarning } from '../../../../core/parent/alerts/listDeviceWarnings';
import { useAppServices, useParentServices } from '../../../contexts';
import { useFormatters } from '../../../hooks/useFormatters';

interface WarningText {
  icon: LucideIcon;
  title: string;
  message: string;
}

export interface DisplayedWarning extends WarningText {
  id: string;
  tone: 'accent' | 'danger';
}

/** The battery, heat and speaker warnings of this phone and of every live camera, the urgent ones first. */
export function useDeviceWarnings(): DisplayedWarning[] {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const { audioOutput, cameras, monitoring } = useParentServices();
  const battery = useSnapshot(useAppServices().power.state);
  const { output } = useSnapshot(audioOutput.state);
  const { devices } = useSnapshot(cameras.state);
  const { monitors } = useSnapshot(monitoring.state);

  function getText(warning: DeviceWarning): WarningText {
    const name = devices.find(({ id }) => id === warning.cameraId)?.name ?? '';
    switch (warning.type) {
      case 'lowBattery': {
        const titleKey = warning.cameraId === null ? 'ownTitle' : 'cameraTitle';
        const percent = formatPercent(warning.batteryLevel);
        const title = t(`notifications.lowBattery.${titleKey}`, { name, percent });
        return { icon: BatteryLow, title, message: t('notifications.lowBattery.body') };
      }
      case 'overheating': {
        const title = t('notifications.overheating.title', { name });
        return { icon: Thermometer, title, message: t('notifications.overheating.body') };
      }
      case 'volumeLow': {
        const deviceName = warning.deviceName || t(`monitor.warnings.outputs.${warning.route}`);
        const message = t('monitor.warnings.volumeLow', { deviceName });
        return { icon: VolumeX, title: t('notifications.volumeLow.title'), message };
      }
      case 'externalOutput': {
        const deviceName = warning.deviceName || t(`monitor.warnings.outputs.${warning.route}`);
        const title = t('monitor.warnings.externalOutput', { deviceName });
        return { icon: Headphones, title, message: t('monitor.warnings.externalOutputHint') };
      }
    }
  }

  return listDeviceWarnings({ battery, output, monitors }).map((warning) => ({
    id: `${warning.type}-${warning.cameraId ?? 'local'}`,
    tone: warning.isUrgent ? 'danger' : 'accent',
    ...getText(warning),
  }));
}
