import type { LucideIcon } from 'lucide-react-native';
import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import BatteryFull from 'lucide-react-native/icons/battery-full';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getBatteryWarning } from '../../../core/models/deviceStatus';
import { Pill } from '../../components/Pill';
import { useFormatters } from '../../hooks/useFormatters';
import { useMonitorState } from './useMonitorState';

interface BatteryPillProps {
  cameraId: string;
  /** `scrim` over video, where only the percentage fits. */
  variant?: 'raised' | 'scrim';
  isCompact?: boolean;
}

function getLevelIcon(batteryLevel: number): LucideIcon {
  if (batteryLevel > 2 / 3) return BatteryFull;
  return batteryLevel > 1 / 3 ? BatteryMedium : BatteryLow;
}

/** The Baby Device's battery. It is hidden unless the camera is live, because the last report may be outdated. */
export function BatteryPill({
  cameraId,
  variant = 'raised',
  isCompact,
}: BatteryPillProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const link = useMonitorState(cameraId)?.link;
  if (link?.status !== 'live' || !link.deviceStatus) return null;
  const { batteryLevel, isCharging } = link.deviceStatus;
  if (batteryLevel === null) return null;

  const percent = formatPercent(batteryLevel);
  const isLow = getBatteryWarning(link.deviceStatus) !== null;
  const unpluggedLabel = t(isLow ? 'status.battery.levelLow' : 'status.battery.level', { percent });
  return (
    <Pill
      accessible
      role="img"
      aria-label={isCharging ? t('status.battery.levelCharging', { percent }) : unpluggedLabel}
      label={isLow && !isCharging && variant === 'raised' ? t('status.battery.low', { percent }) : percent}
      icon={isCharging ? BatteryCharging : getLevelIcon(batteryLevel)}
      tone={isLow ? 'accent' : 'neutral'}
      variant={variant}
      isCompact={isCompact}
    />
  );
}
