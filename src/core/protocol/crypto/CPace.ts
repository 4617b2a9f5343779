import { ristretto255, ristretto255_hasher } from '@noble/curves/ed25519.js';
import { bytesToNumberLE } from '@noble/curves/utils.js';
import { sha512 } from '@noble/hashes/sha2.js';
import { concatBytes, randomBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { ProtocolError } from '../errors';

const DOMAIN_SEPARATOR = 'CPaceRistretto255'; // DSI
const SCALAR_BIT_COUNT = 252;

interface CPaceOptions {
  isInitiator: boolean;
  password: Uint8Array; // PRS
  channelIdentifier: Uint8Array; // CI
  sessionId: Uint8Array; // sid
  /** y, for published test vectors. The default is a new random scalar. */
  scalarBytes?: Uint8Array;
  /** ADa and ADb. Both are empty by default. */
  associatedData?: { initiator: Uint8Array; responder: Uint8Array };
}

/** One side of CPACE-RISTR255-SHA512 (draft-irtf-cfrg-cpace) in its initiator-responder setting. */
export class CPace {
  /** Ya for the initiator, Yb for the responder. */
  readonly share: Uint8Array;
  private readonly scalar: bigint;

  constructor(private readonly options: CPaceOptions) {
    this.scalar = BigInt.asUintN(SCALAR_BIT_COUNT, bytesToNumberLE(options.scalarBytes ?? randomBytes(32)));
    this.share = multiplyPoint(calculateGenerator(options), this.scalar);
  }

  /** Returns the intermediate session key (ISK), which both sides share only when their passwords match. */
  deriveSessionKey(remoteShare: Uint8Array): Uint8Array {
    const { isInitiator, sessionId, associatedData } = this.options;
    const sharedPoint = multiplyPoint(remoteShare, this.scalar); // K
    const [initiatorShare, responderShare] = isInitiator
      ? [this.share, remoteShare]
      : [remoteShare, this.share];
    return sha512(
      concatWithLengths(
        utf8ToBytes(`${DOMAIN_SEPARATOR}_ISK`),
        sessionId,
        sharedPoint,
        initiatorShare,
        associatedData?.initiator ?? new Uint8Array(),
        responderShare,
        associatedData?.responder ?? new Uint8Array(),
      ),
    );
  }
}

/** Returns the encoded generator (g). The padding makes the password fill the hash's first block. */
export function calculateGenerator({
  password,
  channelIdentifier,
  sessionId,
}: Pick<CPaceOptions, 'password' | 'channelIdentifier' | 'sessionId'>): Uint8Array {
  const prefix = concatWithLengths(utf8ToBytes(DOMAIN_SEPARATOR), password);
  const padding = new Uint8Array(Math.max(0, sha512.blockLen - prefix.length - 1));
  const digest = sha512(concatBytes(prefix, concatWithLengths(padding, channelIdentifier, sessionId)));
  const generator = ristretto255_hasher.deriveToCurve?.(digest);
  if (!generator) throw new Error('ristretto255_hasher does not implement deriveToCurve');
  return generator.toBytes();
}

/** The draft's scalar_mult_vfy. Throws for an invalid encoding and for the identity element. */
export function multiplyPoint(encodedPoint: Uint8Array, scalar: bigint): Uint8Array {
  let point;
  try {
    point = ristretto255.Point.fromBytes(encodedPoint);
  } catch (cause) {
    throw new ProtocolError('encodedPoint is not a ristretto255 element', { cause });
  }
  if (point.is0()) throw new ProtocolError('encodedPoint is the identity element');
  return point.multiply(scalar).toBytes();
}

/** The draft's lv_cat: each part follows its length in LEB128. */
function concatWithLengths(...parts: Uint8Array[]): Uint8Array {
  return concatBytes(...parts.flatMap((part) => [Uint8Array.from(encodeLeb128(part.length)), part]));
}

function encodeLeb128(value: number): number[] {
  return value < 0x80 ? [value] : [(value & 0x7f) | 0x80, ...encodeLeb128(value >> 7)];
}
