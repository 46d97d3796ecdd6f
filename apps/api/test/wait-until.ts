import { setTimeout } from 'node:timers/promises';

/** Polls `isSatisfied`, which may be async, until it is truthy. Throws after `timeoutMs`. */
export async function waitUntil(isSatisfied, { intervalMs = 10, timeoutMs = 30_000 } = {}) {
  const timeout = AbortSignal.timeout(timeoutMs);
  while (!(await isSatisfied())) {
    if (timeout.aborted) throw new Error(`${isSatisfied} is still false after ${timeoutMs} ms`);
    await setTimeout(intervalMs);
  }
}
