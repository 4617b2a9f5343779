import type { LucideIcon } from 'lucide-react-native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Plug from 'lucide-react-native/icons/plug';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { NightCheckItemName } from '../../../../core/device/NightCheck';

export const NIGHT_CHECK_ICONS: Record<NightCheckItemName, LucideIcon> = {
  charging: Plug,
  volume: Volume2,
  alarmVolume: BellRing,
  notifications: Bell,
  exactAlarms: AlarmClock,
  batteryOptimization: BatteryMedium,
  silentSwitch: BellOff,
};
