import type { Unsubscribe } from '../../src/core/platform/Unsubscribe';
import type { FakeProcess } from './FakeProcess';

/** An event that the app subscribes to. Its listeners are counted, and never called after `kill`. */
export class PlatformEvent<Arguments extends unknown[] = []> {
  private readonly subscriptions = new Set<{ listener: (...values: Arguments) => void }>();

  constructor(private readonly process: FakeProcess) {}

  subscribe(listener: (...values: Arguments) => void): Unsubscribe {
    const subscription = { listener };
    this.subscriptions.add(subscription);
    this.process.subscriptionCount += 1;
    return () => {
      if (this.subscriptions.delete(subscription)) this.process.subscriptionCount -= 1;
    };
  }

  emit(...values: Arguments): void {
    if (!this.process.isAlive) return;
    for (const { listener } of [...this.subscriptions]) listener(...values);
  }
}
