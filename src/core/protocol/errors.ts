export const REJECTION_CODES = [
  'unsupportedVersion',
  'incorrectPin',
  'offerExpired',
  'offerLocked',
  'unknownKey',
  'rateLimited',
] as const;
export type RejectionCode = (typeof REJECTION_CODES)[number];

/** A failure caused by the network or the other device. It is expected, so callers handle it without logging. */
export class ConnectionError extends Error {}

/** The other device sent a bad length, tag, order or schema. */
export class ProtocolError extends ConnectionError {}

/** The Baby Device's plaintext `error` message. It is unauthenticated, so it is only a hint. */
export class RejectionError extends ConnectionError {
  constructor(readonly code: RejectionCode) {
    super(`connection rejected with code ${code}`);
  }
}
