import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useSnapshot } from 'valtio';
import type { PairedDevice } from '../../../../core/models/records';
import type { Presence } from '../../../../core/parent/discovery/locateDevice';
import { useAppServices, useParentServices } from '../../../contexts';
import { useMonitorState } from '../useMonitorState';
import { getAvailability, type Availability } from './getAvailability';

/** Returns undefined until the first probe after a pause in probing has ended, since earlier results are outdated. */
function useCurrentPresence(deviceId: string, isOnWifi: boolean): Presence | undefined {
  const { presence } = useParentServices();
  const { presenceByDeviceId } = useSnapshot(presence.state);
  const { isForeground } = useSnapshot(useAppServices().lifecycle.state);
  const isProbing = useIsFocused() && isForeground && isOnWifi;
  const [isCurrent, setIsCurrent] = useState(false);
  useEffect(() => {
    if (!isProbing) return;
    setIsCurrent(false);
    void presence.probeDevices([deviceId]).then(() => setIsCurrent(true));
  }, [presence, deviceId, isProbing]);
  return isCurrent ? presenceByDeviceId[deviceId] : undefined;
}

export function useAvailability({ id, remoteDeviceId }: PairedDevice): Availability {
  const { idsWithoutSecret } = useSnapshot(useParentServices().cameras.state);
  const { isOnWifi } = useSnapshot(useAppServices().network.state);
  const status = useMonitorState(id)?.link.status;
  const presence = useCurrentPresence(remoteDeviceId, isOnWifi);
  return getAvailability({ hasSecret: !idsWithoutSecret.includes(id), isOnWifi, status, presence });
}
