import type { AppLifecycle } from '../../../src/core/platform/AppLifecycle';
import type { Unsubscribe } from '../../../src/core/platform/Unsubscribe';
import type { FakeProcess } from '../FakeProcess';
import { PlatformEvent } from '../PlatformEvent';

export class FakeAppLifecycle implements AppLifecycle {
  private isVisible = true;
  private readonly changeEvent: PlatformEvent;

  constructor(private readonly process: FakeProcess) {
    this.changeEvent = new PlatformEvent(process);
  }

  isForeground(): boolean {
    return this.isVisible;
  }

  onChange(listener: () => void): Unsubscribe {
    return this.changeEvent.subscribe(listener);
  }

  setForeground(isForeground: boolean): void {
    if (isForeground === this.isVisible) return;
    this.isVisible = isForeground;
    this.process.events.emit('mediaChange');
    this.changeEvent.emit();
  }
}
