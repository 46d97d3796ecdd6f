/** Prints the messages of `error` and its causes, without stack traces, and exits with status 1. */
export function exitWithError(error: unknown): never {
  for (let current = error; current instanceof Error; current = current.cause) {
    console.error(current.message);
  }
  process.exit(1);
}
