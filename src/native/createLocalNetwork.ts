import { localNetworkModule, type NetworkInterface } from '../../modules/local-network';
import type { LocalNetwork } from '../core/platform/LocalNetwork';

// iOS: Wi-Fi and Ethernet are en*, a hotspot is bridge*. Android: wlan*, eth*, and vendors' names for a hotspot.
const LOCAL_INTERFACE_PATTERN = /^(en|bridge|wlan|eth|ap|swlan|softap|ap_br_\w+)\d+$/;
const LINK_LOCAL_PREFIX = '169.254.';

function isLocalInterface({ name, address, prefixLength }: NetworkInterface): boolean {
  // A /32 address, as IPv4 translation on an IPv6-only network assigns, has no neighbors.
  return LOCAL_INTERFACE_PATTERN.test(name) && !address.startsWith(LINK_LOCAL_PREFIX) && prefixLength < 32;
}

export function createLocalNetwork(): LocalNetwork {
  return {
    async listAddresses() {
      const interfaces = (await localNetworkModule.listInterfaces()).filter(isLocalInterface);
      // Android routes an unbound process over cellular when Wi-Fi has no internet, and a bound one cannot reach
      // its own hotspot. Binding here makes the addresses usable by the time that the caller has them.
      const interfaceCount = new Set(interfaces.map(({ name }) => name)).size;
      const networkId = await localNetworkModule.setWifiBinding(interfaceCount === 1);
      // A reconnect invalidates the bound sockets even when the address stays, so networkId marks it as a change.
      return interfaces.map(({ address, prefixLength }) => ({ address, prefixLength, networkId }));
    },
    onChange(listener) {
      const subscription = localNetworkModule.addListener('onChange', listener);
      return () => subscription.remove();
    },
    setWifiLock: (isHeld) => localNetworkModule.setWifiLock(isHeld),
  };
}
