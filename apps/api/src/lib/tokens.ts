import { hash, randomBytes } from 'node:crypto';

const TOKEN_BYTE_COUNT = 32;

export function hashToken(token: string): string {
  return hash('sha256', token);
}

/** Generates a URL-safe 256-bit token. Only `tokenHash` is stored. */
export function generateToken(): { token: string; tokenHash: string } {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  return { token, tokenHash: hashToken(token) };
}
