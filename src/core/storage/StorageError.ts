export type StorageErrorReason = 'databaseUnreadable' | 'databaseTooNew' | 'secretStoreUnavailable';

export class StorageError extends Error {
  constructor(
    readonly reason: StorageErrorReason,
    cause: unknown,
  ) {
    super(`storage failed with reason ${reason}`, { cause });
  }
}
