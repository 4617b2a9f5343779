import type { ReactElement } from 'react';
import { useSnapshot } from 'valtio';
import { useAppServices, useParentServices } from '../../../contexts';
import { SameWifiHint } from '../SameWifiHint';
import { useMonitoredCameras } from '../useMonitoredCameras';

/** When no camera answers, the likely cause is that this device is on another network. */
export function NoCameraReachedHint(): ReactElement | null {
  const { cameras, presence } = useParentServices();
  const { devices } = useSnapshot(cameras.state);
  const { presenceByDeviceId } = useSnapshot(presence.state);
  const { isOnWifi } = useSnapshot(useAppServices().network.state);
  const isAnyLive = useMonitoredCameras().some(({ link }) => link.status === 'live');
  const areAllUnreachable = devices.every(
    ({ remoteDeviceId }) => presenceByDeviceId[remoteDeviceId] === 'unreachable',
  );
  return isOnWifi && areAllUnreachable && !isAnyLive ? <SameWifiHint /> : null;
}
