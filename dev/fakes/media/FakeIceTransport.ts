import type { NetworkHost } from '../network/NetworkHost';
import { formatCandidate } from './fakeSdp';
import { RateCounter } from './RateCounter';

const DISCONNECTED_TIMEOUT_MS = 5_000;
const FAILED_TIMEOUT_MS = 15_000;

export class FakeIceTransport {
  /** Null before gathering, and when the host had no address at that time. */
  localCandidate: string | null = null;
  readonly remoteCandidates = new Set<string>();
  /** Null until the link has been up. */
  remoteHost: NetworkHost | null = null;
  private readonly uptime = new RateCounter();

  constructor(readonly host: NetworkHost) {}

  get hasConnected(): boolean {
    return this.uptime.lastRisingAtMs !== null;
  }

  /** Like the real state, it stays `connected` for seconds after the link is lost. */
  get state(): string {
    const lastUpAtMs = this.uptime.lastRisingAtMs;
    if (lastUpAtMs === null) return this.remoteCandidates.size > 0 ? 'connecting' : 'new';
    const downtimeMs = performance.now() - lastUpAtMs;
    if (downtimeMs >= FAILED_TIMEOUT_MS) return 'failed';
    return downtimeMs >= DISCONNECTED_TIMEOUT_MS ? 'disconnected' : 'connected';
  }

  gatherCandidate(): void {
    this.localCandidate = this.getHostCandidate();
  }

  /** One signalled candidate suffices, because the other end learns a peer-reflexive one. */
  canReach(remote: FakeIceTransport): boolean {
    const hasCandidate = this.hasCandidateOf(remote) || remote.hasCandidateOf(this);
    return (
      hasCandidate && this.isUsable() && remote.isUsable() && this.host.isOnSubnetOf(remote.host.address)
    );
  }

  setLinkUp(isUp: boolean): void {
    this.uptime.setRate(isUp ? 1 : 0);
  }

  private hasCandidateOf({ localCandidate }: FakeIceTransport): boolean {
    return localCandidate !== null && this.remoteCandidates.has(localCandidate);
  }

  private isUsable(): boolean {
    const isAddressUnchanged =
      this.localCandidate !== null && this.localCandidate === this.getHostCandidate();
    return isAddressUnchanged && !this.host.isBlocked('udp') && this.state !== 'failed';
  }

  private getHostCandidate(): string | null {
    return this.host.address === null ? null : formatCandidate(this.host.address);
  }
}
