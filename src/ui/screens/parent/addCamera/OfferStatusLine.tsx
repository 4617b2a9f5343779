import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { layoutStyles } from '../../../theme/layoutStyles';
import { PresenceLine } from '../PresenceLine';
import { SameWifiHint } from '../SameWifiHint';
import { useNearbyDevices } from './useNearbyDevices';
import { useSearchTimeout } from './useSearchTimeout';

/** Says which Baby Device a PIN would go to. `deviceId` restricts it to one device. */
export function OfferStatusLine({ deviceId }: { deviceId: string | undefined }): ReactElement {
  const { t } = useTranslation();
  const hasTimedOut = useSearchTimeout();
  const candidates = useNearbyDevices().filter((device) =>
    deviceId === undefined ? device.status !== 'paired' : device.deviceId === deviceId,
  );
  const readyDevices = candidates.filter(({ status }) => status === 'ready');
  const foundDevice = readyDevices[0] ?? candidates.find(({ status }) => status !== 'unreachable');

  function getText(): string {
    if (!foundDevice) return t('cameras.pin.searching');
    if (readyDevices.length > 1) return t('cameras.pin.readyCount', { count: readyDevices.length });
    return t(foundDevice.status === 'ready' ? 'cameras.pin.ready' : 'cameras.pin.found', {
      name: foundDevice.name,
    });
  }

  return (
    <>
      <View style={layoutStyles.center}>
        <PresenceLine text={getText()} isVerified={readyDevices.length > 0} />
      </View>
      {!foundDevice && hasTimedOut && <SameWifiHint />}
    </>
  );
}
