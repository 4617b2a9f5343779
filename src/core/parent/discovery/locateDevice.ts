import type { Platform } from '../../platform/Platform';
import type { SocketAddress } from '../../platform/Transport';
import { ConnectionError, RejectionError } from '../../protocol/errors';
import type { OfferStatus } from '../../protocol/messages/plaintextMessages';
import { probeDevice } from '../../protocol/pairing/requestPairingStatus';

/** The state of a device's pairing offer, or why the device gave none. Probes are unauthenticated. */
export type Presence = OfferStatus | 'unreachable' | 'unsupportedVersion';

interface DeviceLocation {
  presence: Presence;
  address: SocketAddress | null;
}

/** Probes all `addresses` together, and returns the first at which `deviceId` answers. */
export async function locateDevice(
  { transport, logger }: Pick<Platform, 'transport' | 'logger'>,
  deviceId: string,
  addresses: readonly SocketAddress[],
): Promise<DeviceLocation> {
  const controller = new AbortController();
  const locations: DeviceLocation[] = [];
  let failure: Presence = 'unreachable';
  await Promise.all(
    addresses.map(async (address) => {
      try {
        const pairingStatus = await probeDevice({ transport, address, signal: controller.signal });
        if (pairingStatus.deviceId !== deviceId) return;
        locations.push({ presence: pairingStatus.status, address });
        controller.abort();
      } catch (error) {
        if (error instanceof RejectionError && error.code === 'unsupportedVersion') failure = error.code;
        if (!(error instanceof ConnectionError)) logger.logError('probeDevice', error);
      }
    }),
  );
  return locations[0] ?? { presence: failure, address: null };
}
