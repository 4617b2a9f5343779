import { renameSync, writeFileSync } from 'node:fs';

const OWNER_ONLY_MODE = 0o600;

/** A process that is killed during the write leaves the previous content at `filePath`. */
export function writeFileAtomically(filePath: string, content: string | Uint8Array): void {
  const temporaryPath = `${filePath}~`;
  writeFileSync(temporaryPath, content, { mode: OWNER_ONLY_MODE });
  renameSync(temporaryPath, filePath);
}
