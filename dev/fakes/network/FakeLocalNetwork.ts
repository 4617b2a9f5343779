import type { LocalAddress, LocalNetwork } from '../../../src/core/platform/LocalNetwork';
import type { Unsubscribe } from '../../../src/core/platform/Unsubscribe';
import type { FakeProcess } from '../FakeProcess';
import { PlatformEvent } from '../PlatformEvent';
import type { NetworkHost } from './NetworkHost';

export class FakeLocalNetwork implements LocalNetwork {
  prefixLength = 24;
  isWifiLockHeld = false;
  private readonly changeEvent: PlatformEvent;

  constructor(
    private readonly process: FakeProcess,
    private readonly host: NetworkHost,
  ) {
    this.changeEvent = new PlatformEvent(process);
    // The event is asynchronous, so the other fakes have applied the change when the app reacts.
    process.onExit(
      host.events.on('addressChange', () => void Promise.resolve().then(() => this.changeEvent.emit())),
    );
  }

  listAddresses(): Promise<LocalAddress[]> {
    const { address } = this.host;
    return Promise.resolve(address === null ? [] : [{ address, prefixLength: this.prefixLength }]);
  }

  onChange(listener: () => void): Unsubscribe {
    return this.changeEvent.subscribe(listener);
  }

  setWifiLock(isHeld: boolean): Promise<void> {
    return this.process.runEffect(() => (this.isWifiLockHeld = isHeld));
  }
}
