import { createHash } from 'node:crypto';

/** A stand-in for the part of expo-crypto that the library uses. */
export const CryptoDigestAlgorithm = { SHA256: 'sha256' };

export async function digest(algorithm: string, bytes: Uint8Array) {
  return Uint8Array.from(createHash(algorithm).update(bytes).digest()).buffer;
}
