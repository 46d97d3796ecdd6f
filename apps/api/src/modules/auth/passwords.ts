import { hash, verify } from '@node-rs/argon2';

/** Hashes with argon2id. NFKC makes the result independent of how a keyboard composes accents. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'));
}

/** Takes the same time without a `passwordHash`, so timing does not reveal whether one exists. */
export async function verifyPassword(
  passwordHash: string | null | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, password.normalize('NFKC'));
  await hashPassword(password);
  return false;
}
