import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useSnapshot } from 'valtio';
import type { PairedDevice } from '../../../../core/models/records';
import { getAvailability, type Availability } from '../../../../core/parent/discovery/getAvailability';
import type { Presence } from '../../../../core/parent/discovery/locateDevice';
import { useAppServices, useParentServices } from '../../../contexts';
import { useProxySelector } from '../../../hooks/useProxySelector';

/** Returns undefined until the first probe after a pause in probing has ended, since earlier results are outdated. */
function useCurrentPresence(deviceId: string, isOnWifi: boolean): Presence | undefined {
  const { presence } = useParentServices();
  const latestPresence = useSnapshot(presence.state).presenceByDeviceId[deviceId];
  const { isForeground } = useSnapshot(useAppServices().lifecycle.state);
  const canProbe = isForeground && isOnWifi;
  const [isCurrent, setIsCurrent] = useState(false);
  useFocusEffect(
    useCallback(() => {
      if (!canProbe) return;
      setIsCurrent(false);
      void presence.probeDevices([deviceId]).then(() => setIsCurrent(true));
    }, [presence, deviceId, canProbe]),
  );
  return isCurrent ? latestPresence : undefined;
}

export function useAvailability({ id, remoteDeviceId }: PairedDevice): Availability {
  const { cameras, monitoring } = useParentServices();
  const hasSecret = !useSnapshot(cameras.state).idsWithoutSecret.includes(id);
  const { isOnWifi } = useSnapshot(useAppServices().network.state);
  const presence = useCurrentPresence(remoteDeviceId, isOnWifi);
  return useProxySelector(monitoring.state, () => {
    const status = monitoring.findMonitor(id)?.link.state.status;
    return getAvailability({ hasSecret, isOnWifi, status, presence });
  });
}
