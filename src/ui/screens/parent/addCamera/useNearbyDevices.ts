import { useSnapshot } from 'valtio';
import type { DiscoveredDevice } from '../../../../core/parent/discovery/DiscoveryService';
import type { Presence } from '../../../../core/parent/discovery/locateDevice';
import { useParentServices } from '../../../contexts';

type NearbyStatus = 'ready' | 'idle' | 'paired' | 'checking' | 'unreachable' | 'needsUpdate';

export interface NearbyDevice extends DiscoveredDevice {
  status: NearbyStatus;
}

function getNearbyStatus(presence: Presence | undefined, isPaired: boolean): NearbyStatus {
  switch (presence) {
    case undefined:
      return 'checking';
    case 'open':
      return 'ready';
    case 'unreachable':
      return 'unreachable';
    case 'unsupportedVersion':
      return 'needsUpdate';
    default:
      return isPaired ? 'paired' : 'idle';
  }
}

export function useNearbyDevices(): NearbyDevice[] {
  const { cameras, discovery, presence } = useParentServices();
  const { devices } = useSnapshot(discovery.state);
  const { presenceByDeviceId } = useSnapshot(presence.state);
  const { devices: pairedCameras, idsWithoutSecret } = useSnapshot(cameras.state);
  return devices.map((device) => {
    const isPaired = pairedCameras.some(
      ({ id, remoteDeviceId }) => remoteDeviceId === device.deviceId && !idsWithoutSecret.includes(id),
    );
    return { ...device, status: getNearbyStatus(presenceByDeviceId[device.deviceId], isPaired) };
  });
}
