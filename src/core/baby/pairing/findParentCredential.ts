import { deriveKeyId } from '../../protocol/crypto/keyDerivation';
import type { ParentCredential } from '../../protocol/session/respondToSession';
import type { Storage } from '../../storage/openStorage';

/** Resolves with null when no parent has `keyId`. Rejects when an unreadable secret leaves that open. */
export async function findParentCredential(
  parents: Storage['parents'],
  keyId: string,
): Promise<ParentCredential | null> {
  const readErrors: unknown[] = [];
  for (const parent of parents.state.devices) {
    try {
      const sharedSecret = await parents.getSecret(parent);
      if (sharedSecret && deriveKeyId(sharedSecret) === keyId) return { parent, sharedSecret };
    } catch (error) {
      readErrors.push(error);
    }
  }
  if (readErrors.length === 0) return null;
  throw new Error(`cannot read ${readErrors.length} shared secrets`, { cause: readErrors[0] });
}
