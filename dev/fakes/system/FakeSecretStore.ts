import type { SecretStore } from '../../../src/core/platform/SecretStore';
import type { FakeProcess } from '../FakeProcess';

const KEY_PATTERN = /^[\w.-]+$/;

export class FakeSecretStore implements SecretStore {
  /** While false, `get` rejects. */
  isReadable = true;
  /** The number of `set` and `delete` calls that succeed before every further one fails. */
  remainingWriteCount = Infinity;

  /** Clearing `entries` loses the secrets, as restoring a backup does. */
  constructor(
    private readonly process: FakeProcess,
    readonly entries = new Map<string, string>(),
  ) {}

  get(key: string): Promise<string | null> {
    if (!this.isReadable) return Promise.reject(new Error(`secret ${key} is unreadable`));
    return Promise.resolve(this.entries.get(key) ?? null);
  }

  set(key: string, value: string): Promise<void> {
    return this.runWrite(key, () => this.entries.set(key, value));
  }

  delete(key: string): Promise<void> {
    return this.runWrite(key, () => this.entries.delete(key));
  }

  private runWrite(key: string, write: () => void): Promise<void> {
    return this.process.runEffect(() => {
      if (!KEY_PATTERN.test(key)) throw new Error(`key ${key} holds an unsupported character`);
      if (this.remainingWriteCount <= 0) throw new Error(`secret ${key} could not be written`);
      this.remainingWriteCount -= 1;
      write();
    });
  }
}
