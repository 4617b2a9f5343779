import type { LucideIcon } from 'lucide-react-native';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import Power from 'lucide-react-native/icons/power';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import Sparkles from 'lucide-react-native/icons/sparkles';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { createPermissionStatuses } from '../../fakes/system/FakePermissions';
import type { BrowserPlatform } from '../BrowserPlatform';

interface DeviceToggle {
  label: string;
  icon: LucideIcon;
  isOn: (platform: BrowserPlatform) => boolean;
  setOn: (platform: BrowserPlatform, isOn: boolean) => void;
}

/** The app reads permissions and purchases again when it returns to the foreground. */
function reopenApp({ lifecycle }: BrowserPlatform): void {
  lifecycle.setForeground(false);
  lifecycle.setForeground(true);
}

export const DEVICE_TOGGLES: DeviceToggle[] = [
  {
    label: 'Cry',
    icon: AudioLines,
    isOn: ({ capture }) => capture.isCrying,
    setOn: ({ capture }, isOn) => capture.setCrying(isOn),
  },
  {
    label: 'No Wi-Fi',
    icon: WifiOff,
    isOn: ({ host }) => host.address === null,
    setOn: ({ host }, isOn) => host.setWifiEnabled(!isOn),
  },
  {
    label: 'Screen off',
    icon: Power,
    isOn: ({ lifecycle }) => !lifecycle.isForeground(),
    setOn: ({ lifecycle }, isOn) => lifecycle.setForeground(!isOn),
  },
  {
    label: 'Low battery',
    icon: BatteryLow,
    isOn: ({ power }) => !power.battery.isCharging,
    setOn: ({ power }, isOn) => {
      power.battery = { batteryLevel: isOn ? 0.15 : 0.8, isCharging: !isOn };
    },
  },
  {
    label: 'No permissions',
    icon: ShieldOff,
    isOn: ({ permissions }) => permissions.statuses.camera === 'denied',
    setOn: (platform, isOn) => {
      Object.assign(platform.permissions.statuses, createPermissionStatuses(isOn ? 'denied' : 'granted'));
      reopenApp(platform);
    },
  },
  {
    label: 'Premium',
    icon: Sparkles,
    isOn: ({ premiumStore }) => premiumStore.isOwned,
    setOn: (platform, isOn) => {
      platform.premiumStore.isOwned = isOn;
      reopenApp(platform);
    },
  },
];
