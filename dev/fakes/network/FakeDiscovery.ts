import type { Advertisement, BrowseHandlers, Discovery } from '../../../src/core/platform/Discovery';
import type { Unsubscribe } from '../../../src/core/platform/Unsubscribe';
import type { FakeProcess } from '../FakeProcess';
import type { NetworkHost } from './NetworkHost';
import type { MulticastMessage, MulticastPacket } from './Packet';

const LINK_LOCAL_IPV6_ADDRESS = 'fe80::1c2d:3e4f:5a6b:7c8d';

/** As on a phone, a publication or browse that began before an address change no longer works. */
export class FakeDiscovery implements Discovery {
  /** Resolves services to an IPv6 address alone, as Android can before version 14. */
  resolvesIpv6Only = false;
  /** Makes each new publication fail without an answer. */
  isPublishFailing = false;
  private readonly publications = new Set<{ advertisement: Advertisement; isWorking: boolean }>();
  private readonly browses = new Set<{ handlers: BrowseHandlers; isWorking: boolean }>();

  constructor(
    private readonly process: FakeProcess,
    private readonly host: NetworkHost,
  ) {
    process.onExit(host.events.on('multicast', (packet) => this.handlePacket(packet)));
    process.onExit(
      host.events.on('addressChange', () => {
        for (const operation of [...this.publications, ...this.browses]) operation.isWorking = false;
      }),
    );
    // The system's mDNS daemon withdraws the services of a dead process.
    process.onExit(() => {
      for (const { instanceName } of this.listAdvertisements()) this.send({ type: 'goodbye', instanceName });
      this.publications.clear();
      this.browses.clear();
    });
  }

  get publicationCount(): number {
    return this.publications.size;
  }

  get browseCount(): number {
    return this.browses.size;
  }

  /** Lists the publications that other devices can resolve. */
  listAdvertisements(): Advertisement[] {
    return [...this.publications]
      .filter(({ isWorking }) => isWorking)
      .map(({ advertisement }) => advertisement);
  }

  publish(advertisement: Advertisement, onPublished: () => void): Unsubscribe {
    const publication = { advertisement, isWorking: !this.isPublishFailing && this.host.address !== null };
    if (this.process.isAlive) this.publications.add(publication);
    void Promise.resolve().then(() => {
      if (!publication.isWorking || !this.publications.has(publication)) return;
      this.announce(advertisement, null);
      onPublished();
    });
    return () => {
      if (!this.publications.delete(publication) || !publication.isWorking) return;
      this.send({ type: 'goodbye', instanceName: advertisement.instanceName });
    };
  }

  browse(handlers: BrowseHandlers): Unsubscribe {
    for (const earlierBrowse of this.browses) earlierBrowse.isWorking = false;
    const browse = { handlers, isWorking: true };
    if (this.process.isAlive) this.browses.add(browse);
    this.send({ type: 'query' });
    return () => this.browses.delete(browse);
  }

  private handlePacket({ message, sourceAddress }: MulticastPacket): void {
    const handlers = [...this.browses].find(({ isWorking }) => isWorking)?.handlers;
    switch (message.type) {
      case 'query':
        for (const advertisement of this.listAdvertisements()) this.announce(advertisement, sourceAddress);
        break;
      case 'announcement': {
        const addresses = this.resolvesIpv6Only ? [LINK_LOCAL_IPV6_ADDRESS] : message.service.addresses;
        handlers?.onResolved({ ...message.service, addresses });
        break;
      }
      case 'goodbye':
        handlers?.onRemoved(message.instanceName);
    }
  }

  private announce(advertisement: Advertisement, destinationAddress: string | null): void {
    const { address } = this.host;
    if (address === null) return;
    this.send(
      { type: 'announcement', service: { ...advertisement, addresses: [address] } },
      destinationAddress,
    );
  }

  private send(message: MulticastMessage, destinationAddress: string | null = null): void {
    const sourceAddress = this.host.address;
    if (sourceAddress === null || !this.process.isAlive) return;
    this.host.send({ protocol: 'multicast', sourceAddress, destinationAddress, message });
  }
}
