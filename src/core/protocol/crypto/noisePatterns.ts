/** In a two-letter token, the first letter is the initiator's key and the second the responder's. */
export type DiffieHellmanToken = 'ee' | 'es' | 'se';
export type NoiseToken = 'e' | 's' | 'psk' | DiffieHellmanToken;

export interface NoisePattern {
  protocolName: string;
  /** The tokens of each handshake message. The initiator sends the first. */
  messages: readonly (readonly NoiseToken[])[];
}

export const PAIRING_PATTERN: NoisePattern = {
  protocolName: 'Noise_XXpsk0+psk3_25519_ChaChaPoly_SHA256',
  messages: [
    ['psk', 'e'],
    ['e', 'ee', 's', 'es'],
    ['s', 'se', 'psk'],
  ],
};

export const SESSION_PATTERN: NoisePattern = {
  protocolName: 'Noise_NNpsk0_25519_ChaChaPoly_SHA256',
  messages: [
    ['psk', 'e'],
    ['e', 'ee'],
  ],
};
