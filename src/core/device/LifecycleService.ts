import { proxy } from 'valtio/vanilla';
import { subscribeKey } from 'valtio/vanilla/utils';
import type { AppLifecycle } from '../platform/AppLifecycle';
import type { Unsubscribe } from '../platform/Unsubscribe';

export class LifecycleService {
  readonly state: { isForeground: boolean };
  readonly dispose: Unsubscribe;

  constructor(lifecycle: AppLifecycle) {
    this.state = proxy({ isForeground: lifecycle.isForeground() });
    this.dispose = lifecycle.onChange(() => {
      this.state.isForeground = lifecycle.isForeground();
    });
  }

  onForeground(listener: () => void): Unsubscribe {
    // A suspended app can receive both transitions at once, and a batched subscription would see no change.
    const isSynchronous = true;
    return subscribeKey(
      this.state,
      'isForeground',
      (isForeground) => {
        if (isForeground) listener();
      },
      isSynchronous,
    );
  }
}
