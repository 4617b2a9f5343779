import { subscribe } from 'valtio/vanilla';
import { subscribeKey } from 'valtio/vanilla/utils';
import type { DeviceServices } from '../../device/DeviceServices';
import type { PairedCamera } from '../../models/records';
import type { Unsubscribe } from '../../platform/Unsubscribe';
import type { DiscoveryService } from '../discovery/DiscoveryService';
import type { CameraConnection } from './CameraConnection';

type Dependencies = Pick<DeviceServices, 'profile' | 'network' | 'lifecycle'> & {
  discovery: DiscoveryService;
};

/** Skips the backoff after each event that may have removed the cause of a failure. */
export function subscribeToRetryTriggers(
  { profile, network, lifecycle, discovery }: Dependencies,
  camera: PairedCamera,
  connection: CameraConnection,
): Unsubscribe[] {
  const retryNow = (): void => connection.retryNow();
  return [
    subscribe(network.state, retryNow),
    lifecycle.onForeground(retryNow),
    discovery.events.on('announced', (deviceId) => {
      if (deviceId === camera.remoteDeviceId) retryNow();
    }),
    subscribeKey(profile.state, 'premium', retryNow),
  ];
}
