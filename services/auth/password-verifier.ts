import { scryptAsync } from '@noble/hashes/scrypt.js';
import { bytesToHex } from '@noble/hashes/utils.js';

import { SECURE_STORAGE_KEYS } from '@/constants/storage-keys';

import { type ApiResult, createFailure, isTransientError } from '../api-result';
import { REQUEST_TIMEOUT_MS } from '../http-client';
import type { ServiceContext } from '../service-context';
import { reportStorageWrite } from '../storage-writes';

/** Hermes has no JIT, so a higher N takes seconds. Changing these needs a new storage key. */
const SCRYPT_OPTIONS = { N: 2 ** 11, r: 8, p: 1, dkLen: 32 };
/** How long an unlock waits for the server when the stored verifier can answer instead. */
const SERVER_CHECK_TIMEOUT_MS = 5_000;

/** Returns `<salt>:<hash>`. The password is normalized as on the server. */
async function computeVerifier(password: string, salt: string): Promise<string> {
  const hash = await scryptAsync(password.normalize('NFKC'), salt, SCRYPT_OPTIONS);
  return `${salt}:${bytesToHex(hash)}`;
}

async function matchesVerifier(password: string, verifier: string): Promise<boolean> {
  const [salt = ''] = verifier.split(':');
  return (await computeVerifier(password, salt)) === verifier;
}

/** Stores a verifier of a password that the server has accepted. Slow: callers do not await it. */
export async function storePasswordVerifier(
  { adapters, stores }: ServiceContext,
  password: string,
): Promise<void> {
  const { session } = stores.session.getState();
  const verifier = await computeVerifier(password, adapters.random.createUuid());
  if (!session || stores.session.getState().session !== session) return;
  await reportStorageWrite(
    stores,
    adapters.secureStorage.setItem(SECURE_STORAGE_KEYS.passwordVerifier, verifier),
  );
}

export async function erasePasswordVerifier({ adapters, stores }: ServiceContext): Promise<void> {
  await reportStorageWrite(
    stores,
    adapters.secureStorage.removeItem(SECURE_STORAGE_KEYS.passwordVerifier),
  );
}

/** Checks `password` on the server or, when the server cannot answer, against the stored verifier. */
export async function checkPassword(
  context: ServiceContext,
  password: string,
): Promise<ApiResult<unknown>> {
  const { adapters, http } = context;
  const verifier = await adapters.secureStorage.getItem(SECURE_STORAGE_KEYS.passwordVerifier);
  const result = await http.sendRequest({
    method: 'POST',
    url: '/auth/verify-password',
    data: { password },
    timeout: verifier ? SERVER_CHECK_TIMEOUT_MS : REQUEST_TIMEOUT_MS,
  });
  if (result.ok) void storePasswordVerifier(context, password);
  if (result.ok || !verifier || !isTransientError(result.error)) return result;
  return (await matchesVerifier(password, verifier))
    ? { ok: true, data: null }
    : createFailure('WRONG_PASSWORD');
}
