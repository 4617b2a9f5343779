import { BatteryState, getBatteryLevelAsync, getBatteryStateAsync } from 'expo-battery';
import { Platform } from 'react-native';
import { thermalStateModule } from '../../modules/thermal-state';
import type { ThermalState } from '../core/models/deviceStatus';
import type { Power } from '../core/platform/Power';

// NOT_CHARGING is a connected charger that battery protection has paused.
const PLUGGED_IN_STATES = [BatteryState.CHARGING, BatteryState.FULL, BatteryState.NOT_CHARGING];

// Indexed by the system's level. Android's are none, light, moderate and severe. Higher levels are critical.
const THERMAL_STATES: ThermalState[] =
  Platform.OS === 'ios' ? ['nominal', 'fair', 'serious'] : ['nominal', 'fair', 'fair', 'serious'];

export function createPower(): Power {
  return {
    async getBatteryStatus() {
      const [level, state] = await Promise.all([getBatteryLevelAsync(), getBatteryStateAsync()]);
      return { batteryLevel: level < 0 ? null : level, isCharging: PLUGGED_IN_STATES.includes(state) };
    },
    async getThermalState() {
      return THERMAL_STATES[await thermalStateModule.getLevel()] ?? 'critical';
    },
    onThermalStateChange(listener) {
      const subscription = thermalStateModule.addListener('onChange', listener);
      return () => subscription.remove();
    },
  };
}
