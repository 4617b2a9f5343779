import { proxy, ref } from 'valtio/vanilla';
import type { Platform } from '../platform/Platform';
import type { Ref } from '../runtime/Ref';
import { StorageError, type StorageErrorReason } from '../storage/StorageError';
import { createAppServices, type AppServices } from './createAppServices';

export type StartupFailure = StorageErrorReason;

export type StartupPhase =
  { name: 'loading' } | { name: 'failed'; reason: StartupFailure } | { name: 'ready'; services: AppServices };

/** Starts the app's services apart from any screen. Stored data is erased only when the user asks. */
export class AppStartup {
  readonly state = proxy<{ phase: Ref<StartupPhase> }>({ phase: ref<StartupPhase>({ name: 'loading' }) });
  private isDisposed = false;

  constructor(private readonly platform: Platform) {
    void this.startServices({ shouldErase: false });
  }

  retry(): void {
    if (this.state.phase.name === 'failed') void this.startServices({ shouldErase: false });
  }

  eraseAndRetry(): void {
    if (this.state.phase.name === 'failed') void this.startServices({ shouldErase: true });
  }

  dispose(): void {
    this.isDisposed = true;
    if (this.state.phase.name === 'ready') this.state.phase.services.dispose();
  }

  private async startServices({ shouldErase }: { shouldErase: boolean }): Promise<void> {
    this.setPhase({ name: 'loading' });
    try {
      if (shouldErase) await this.platform.database.erase();
      const services = await createAppServices(this.platform);
      if (this.isDisposed) services.dispose();
      else this.setPhase({ name: 'ready', services });
    } catch (error) {
      this.platform.logger.logError('startServices', error);
      this.setPhase({
        name: 'failed',
        reason: error instanceof StorageError ? error.reason : 'databaseUnreadable',
      });
    }
  }

  private setPhase(phase: StartupPhase): void {
    this.state.phase = ref(phase);
  }
}
