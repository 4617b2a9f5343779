import { createNanoEvents } from 'nanoevents';

import type { Unsubscribe } from '../../src/core/platform/Unsubscribe';

interface ProcessEvents {
  exit: () => void;
  /** A fake changed state that capture or playback depends on. */
  mediaChange: () => void;
}

/** One launch of the app. Every fake of that launch becomes inert when the process is killed. */
export class FakeProcess {
  readonly events = createNanoEvents<ProcessEvents>();
  isAlive = true;
  /** The number of listeners that the app has registered on the platform. */
  subscriptionCount = 0;

  /** Runs `effect` like an asynchronous native call, or skips it after `kill`. */
  runEffect(effect: () => void): Promise<void> {
    return new Promise((resolve) => {
      if (this.isAlive) effect();
      resolve();
    });
  }

  onExit(listener: () => void): Unsubscribe {
    return this.events.on('exit', listener);
  }

  kill(): void {
    if (!this.isAlive) return;
    this.events.emit('exit');
    this.isAlive = false;
  }
}
