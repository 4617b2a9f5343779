import type {
  ForegroundService,
  ForegroundServiceOptions,
} from '../../../src/core/platform/ForegroundService';
import type { Platform } from '../../../src/core/platform/Platform';
import type { FakeProcess } from '../FakeProcess';

export class FakeForegroundService implements ForegroundService {
  /** Null while the service is stopped. */
  options: ForegroundServiceOptions | null = null;

  constructor(
    private readonly process: FakeProcess,
    private readonly system: Pick<Platform, 'lifecycle' | 'systemSettings'>,
  ) {
    process.onExit(() => this.setOptions(null));
  }

  get isRunning(): boolean {
    return this.options !== null;
  }

  start(options: ForegroundServiceOptions): Promise<void> {
    const { lifecycle, systemSettings } = this.system;
    return this.process.runEffect(() => {
      if (systemSettings.operatingSystem === 'android' && !this.isRunning && !lifecycle.isForeground()) {
        throw new Error(`the foreground service for role ${options.role} cannot start in the background`);
      }
      this.setOptions(options);
    });
  }

  stop(): Promise<void> {
    return this.process.runEffect(() => this.setOptions(null));
  }

  private setOptions(options: ForegroundServiceOptions | null): void {
    this.options = options;
    this.process.events.emit('mediaChange');
  }
}
