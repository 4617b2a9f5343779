/** A key holds letters, digits, "." and "-". */
export interface SecretStore {
  /** Resolves with null when `key` is absent, and rejects when the store cannot be read. */
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  delete(key: string): Promise<void>;
}
