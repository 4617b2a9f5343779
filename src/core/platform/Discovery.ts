import type { Unsubscribe } from './Unsubscribe';

/** The DNS-SD service type is `_nursery._tcp`. */
export const SERVICE_TYPE = { name: 'nursery', protocol: 'tcp' } as const;

export interface Advertisement {
  instanceName: string;
  port: number;
  txt: Record<string, string>;
}

export interface ResolvedService {
  instanceName: string;
  port: number;
  /** May hold IPv6 addresses only. */
  addresses: string[];
  txt: Record<string, unknown>;
}

export interface BrowseHandlers {
  onResolved: (service: ResolvedService) => void;
  onRemoved: (instanceName: string) => void;
}

export interface Discovery {
  /** A publication that fails never calls `onPublished`. The result unpublishes. */
  publish(advertisement: Advertisement, onPublished: () => void): Unsubscribe;
  /** Reports the services that are already present, then each change. One browse runs at a time. */
  browse(handlers: BrowseHandlers): Unsubscribe;
}
