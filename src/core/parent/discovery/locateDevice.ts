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

/** Probes `addresses` in order, and returns the first at which `deviceId` answers. */
export async function locateDevice(
  { transport, logger }: Pick<Platform, 'transport' | 'logger'>,
  deviceId: string,
  addresses: readonly SocketAddress[],
): Promise<DeviceLocation> {
  let presence: Presence = 'unreachable';
  for (const address of addresses) {
    try {
      const pairingStatus = await probeDevice({ transport, address, signal: new AbortController().signal });
      if (pairingStatus.deviceId === deviceId) return { presence: pairingStatus.status, address };
    } catch (error) {
      if (error instanceof RejectionError && error.code === 'unsupportedVersion') presence = error.code;
      if (!(error instanceof ConnectionError)) logger.logError('probeDevice', error);
    }
  }
  return { presence, address: null };
}
