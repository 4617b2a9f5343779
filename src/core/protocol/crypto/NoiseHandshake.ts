import { concatBytes } from '@noble/hashes/utils.js';
import { TAG_LENGTH } from './CipherState';
import { computeDiffieHellman, createKeyPair, KEY_LENGTH, type KeyPair } from './keyPair';
import type { DiffieHellmanToken, NoisePattern, NoiseToken } from './noisePatterns';
import { SymmetricState, type TransportCiphers } from './SymmetricState';

interface NoiseOptions {
  pattern: NoisePattern;
  isInitiator: boolean;
  prologue: Uint8Array;
  /** One key for each psk token, in order. */
  preSharedKeys: readonly Uint8Array[];
  staticKeyPair?: KeyPair;
  /** For published test vectors. The default is a new random key. */
  ephemeralPrivateKey?: Uint8Array;
}

export interface HandshakeResult extends TransportCiphers {
  chainingKey: Uint8Array;
  handshakeHash: Uint8Array;
}

/** Noise's HandshakeState (revision 34), for patterns that begin with a psk token. */
export class NoiseHandshake {
  private readonly symmetricState: SymmetricState;
  private readonly remainingMessages: (readonly NoiseToken[])[];
  private readonly remainingPreSharedKeys: Uint8Array[];
  private ephemeralKeyPair?: KeyPair; // e
  private remoteEphemeralKey?: Uint8Array; // re
  private remoteStaticKey?: Uint8Array; // rs

  constructor(private readonly options: NoiseOptions) {
    this.symmetricState = new SymmetricState(options.pattern.protocolName);
    this.symmetricState.mixHash(options.prologue);
    this.remainingMessages = [...options.pattern.messages];
    this.remainingPreSharedKeys = [...options.preSharedKeys];
  }

  writeMessage(payload: Uint8Array = new Uint8Array()): Uint8Array {
    const parts: Uint8Array[] = [];
    for (const token of this.takeTokens()) {
      if (token === 'e') {
        this.ephemeralKeyPair = createKeyPair(this.options.ephemeralPrivateKey);
        this.mixEphemeralKey(this.ephemeralKeyPair.publicKey);
        parts.push(this.ephemeralKeyPair.publicKey);
      } else if (token === 's') {
        const { publicKey } = requireValue(this.options.staticKeyPair, 'staticKeyPair');
        parts.push(this.symmetricState.encryptAndHash(publicKey));
      } else {
        this.mixSecret(token);
      }
    }
    return concatBytes(...parts, this.symmetricState.encryptAndHash(payload));
  }

  /** Returns the payload. A truncated message fails at its tag, as an altered one does. */
  readMessage(message: Uint8Array): Uint8Array {
    let unreadBytes = message;
    for (const token of this.takeTokens()) {
      if (token === 'e') {
        this.remoteEphemeralKey = unreadBytes.slice(0, KEY_LENGTH);
        this.mixEphemeralKey(this.remoteEphemeralKey);
        unreadBytes = unreadBytes.slice(KEY_LENGTH);
      } else if (token === 's') {
        this.remoteStaticKey = this.symmetricState.decryptAndHash(
          unreadBytes.slice(0, KEY_LENGTH + TAG_LENGTH),
        );
        unreadBytes = unreadBytes.slice(KEY_LENGTH + TAG_LENGTH);
      } else {
        this.mixSecret(token);
      }
    }
    return this.symmetricState.decryptAndHash(unreadBytes);
  }

  getRemoteStaticKey(): Uint8Array {
    return requireValue(this.remoteStaticKey, 'remoteStaticKey');
  }

  getResult(): HandshakeResult {
    if (this.remainingMessages.length > 0) {
      throw new Error(`handshake has ${this.remainingMessages.length} remaining messages`);
    }
    const { chainingKey, handshakeHash } = this.symmetricState;
    return {
      chainingKey,
      handshakeHash,
      ...this.symmetricState.createTransportCiphers(this.options.isInitiator),
    };
  }

  private takeTokens(): readonly NoiseToken[] {
    return requireValue(this.remainingMessages.shift(), 'next message pattern');
  }

  private mixEphemeralKey(publicKey: Uint8Array): void {
    this.symmetricState.mixHash(publicKey);
    this.symmetricState.mixKey(publicKey);
  }

  private mixSecret(token: DiffieHellmanToken | 'psk'): void {
    if (token === 'psk') {
      this.symmetricState.mixKeyAndHash(requireValue(this.remainingPreSharedKeys.shift(), 'preSharedKey'));
      return;
    }
    const [localKeyType, remoteKeyType] = this.options.isInitiator
      ? [token[0], token[1]]
      : [token[1], token[0]];
    const keyPair = localKeyType === 'e' ? this.ephemeralKeyPair : this.options.staticKeyPair;
    const remoteKey = remoteKeyType === 'e' ? this.remoteEphemeralKey : this.remoteStaticKey;
    this.symmetricState.mixKey(
      computeDiffieHellman(
        requireValue(keyPair, `${token} keyPair`),
        requireValue(remoteKey, `${token} remoteKey`),
      ),
    );
  }
}

function requireValue<Value>(value: Value | undefined, name: string): Value {
  if (value === undefined) throw new Error(`handshake has no ${name}`);
  return value;
}
