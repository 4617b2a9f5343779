import { bytesToHex, randomBytes } from '@noble/hashes/utils.js';
import * as z from 'zod';
import { getNameSuffix, nameSchema } from '../../models/name';
import { isOnLocalSubnet } from '../../models/subnet';
import type { Advertisement, ResolvedService } from '../../platform/Discovery';
import type { LocalAddress } from '../../platform/LocalNetwork';
import type { SocketAddress } from '../../platform/Transport';
import { PROTOCOL_VERSION } from './plaintextMessages';
import { portSchema } from './schemaBuilders';

/** A Baby Device's own claims. None of them is authenticated. */
export interface AdvertisedDevice extends SocketAddress {
  deviceId: string;
  name: string;
}

const serviceSchema = z.object({
  port: portSchema,
  txt: z.object({ id: z.uuid(), name: nameSchema.nullable().catch(null), ip: z.string().catch('') }),
});

export function createAdvertisement({ deviceId, name, host, port }: AdvertisedDevice): Advertisement {
  return {
    // A browser that still caches a name reports nothing when it returns, so each publication has a new suffix.
    instanceName: `nursery-${deviceId}-${bytesToHex(randomBytes(2))}`,
    port,
    // Android below version 14 resolves one address, possibly IPv6, so TXT carries the IPv4 address.
    txt: { id: deviceId, name, v: String(PROTOCOL_VERSION), ip: host },
  };
}

/** Returns null for a service of another app, or one that has no address on a local subnet. */
export function parseAdvertisement(
  service: ResolvedService,
  localAddresses: readonly LocalAddress[],
): AdvertisedDevice | null {
  const result = serviceSchema.safeParse(service);
  if (!result.success) return null;
  const { port, txt } = result.data;
  const host = [txt.ip, ...service.addresses].find((address) => isOnLocalSubnet(address, localAddresses));
  return host ? { deviceId: txt.id, name: txt.name ?? getNameSuffix(txt.id), host, port } : null;
}
