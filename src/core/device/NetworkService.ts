import { proxy } from 'valtio/vanilla';
import type { LocalAddress } from '../platform/LocalNetwork';
import type { Platform } from '../platform/Platform';
import { DisposableGroup } from '../runtime/DisposableGroup';
import { logRejection } from '../runtime/logRejection';
import type { LifecycleService } from './LifecycleService';

// Neither system reliably reports a hotspot that starts or a lease that changes the address.
const POLL_INTERVAL_MS = 5_000;

interface NetworkState {
  addresses: LocalAddress[];
  readonly isOnWifi: boolean;
}

/** This device's local addresses. `state` changes only when they do. */
export class NetworkService {
  readonly state = proxy<NetworkState>({
    addresses: [],
    get isOnWifi(): boolean {
      return this.addresses.length > 0;
    },
  });
  private readonly disposables = new DisposableGroup();

  constructor(
    private readonly platform: Pick<Platform, 'localNetwork' | 'logger'>,
    lifecycle: LifecycleService,
  ) {
    const requestRefresh = (): void =>
      logRejection(platform.logger, 'listAddresses', this.refreshAddresses());
    this.disposables.add(
      platform.localNetwork.onChange(requestRefresh),
      lifecycle.onForeground(requestRefresh),
    );
    this.disposables.addInterval(requestRefresh, POLL_INTERVAL_MS);
  }

  async refreshAddresses(): Promise<void> {
    const addresses = await this.platform.localNetwork.listAddresses();
    if (JSON.stringify(addresses) !== JSON.stringify(this.state.addresses)) this.state.addresses = addresses;
  }

  dispose(): void {
    this.disposables.dispose();
  }
}
