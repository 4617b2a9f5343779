import { subscribe } from 'valtio/vanilla';
import type { Unsubscribe } from '../platform/Unsubscribe';

/** Collects a service's subscriptions, intervals and child services, and releases them in reverse order. */
export class DisposableGroup {
  private readonly disposers: Unsubscribe[] = [];

  add(...disposers: Unsubscribe[]): void {
    this.disposers.push(...disposers);
  }

  addService<Service extends { dispose(): void }>(service: Service): Service {
    this.add(() => service.dispose());
    return service;
  }

  /** Runs `effect` now, and again after each change to one of the valtio `states`. */
  addEffect(states: readonly object[], effect: () => void): void {
    this.add(...states.map((state) => subscribe(state, effect)));
    effect();
  }

  addInterval(callback: () => void, intervalMs: number): void {
    const interval = setInterval(callback, intervalMs);
    this.add(() => clearInterval(interval));
  }

  dispose(): void {
    for (const dispose of this.disposers.splice(0).reverse()) dispose();
  }
}
