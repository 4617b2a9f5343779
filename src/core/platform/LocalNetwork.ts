import type { Unsubscribe } from './Unsubscribe';

/** An IPv4 address of this device, with the length of its subnet's prefix. */
export interface LocalAddress {
  address: string;
  prefixLength: number;
  /** Differs after an Android Wi-Fi reconnect, which invalidates sockets even when the address stays. */
  networkId?: string;
}

export interface LocalNetwork {
  /** Lists addresses on Wi-Fi, on a hotspot that this device hosts and on Ethernet; never cellular or VPN. */
  listAddresses(): Promise<LocalAddress[]>;
  /** May report a change that leaves the addresses as they are. */
  onChange(listener: () => void): Unsubscribe;
  /** Keeps the Wi-Fi radio out of power saving, where the system allows it. */
  setWifiLock(isHeld: boolean): Promise<void>;
}
