import type { Logger } from '../../../src/core/platform/Logger';
import type { FakeProcess } from '../FakeProcess';

export class FakeLogger implements Logger {
  readonly errors: { operation: string; error: unknown }[] = [];

  constructor(private readonly process: FakeProcess) {}

  logError(operation: string, error: unknown): void {
    if (this.process.isAlive) this.errors.push({ operation, error });
  }
}
