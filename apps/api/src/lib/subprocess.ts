import { fork } from 'node:child_process';

import pLimit from 'p-limit';

import { ProblemError } from './problem-error';

const MAX_CONCURRENT_SUBPROCESSES = 2;

interface SubprocessLimits {
  timeoutMs: number;
  maxHeapMegabytes: number;
}

type TaskMessage<Output> =
  | { output: Output }
  | { problem: Pick<ProblemError, 'code' | 'message' | 'extensions'> }
  | { error: unknown };

/** The subprocess was killed for exceeding `timeoutMs` or `maxHeapMegabytes`. */
export class SubprocessLimitError extends Error {}

/**
 * Returns a function that runs the module at `moduleUrl`, which calls `serveTask`, in a new
 * process. CPU-bound work there does not block requests, and its memory is released on exit.
 */
export function createSubprocessRunner<Input extends object, Output>(
  moduleUrl: URL,
  { timeoutMs, maxHeapMegabytes }: SubprocessLimits,
): (input: Input) => Promise<Output> {
  const limitConcurrency = pLimit(MAX_CONCURRENT_SUBPROCESSES);

  function runSubprocess(input: Input): Promise<TaskMessage<Output>> {
    return new Promise((resolve, reject) => {
      const subprocess = fork(moduleUrl, {
        execArgv: ['--import', 'tsx', `--max-old-space-size=${maxHeapMegabytes}`],
        serialization: 'advanced',
        stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
        timeout: timeoutMs,
      });
      subprocess.once('message', resolve).once('error', reject);
      subprocess.once('close', (exitCode, signal) => {
        reject(
          signal
            ? new SubprocessLimitError(`${moduleUrl.pathname} was killed by ${signal}`)
            : new Error(`${moduleUrl.pathname} exited with code ${exitCode} and no result`),
        );
      });
      // The open channel keeps the subprocess alive until its whole message has arrived.
      subprocess.once('message', () => subprocess.kill());
      subprocess.send(input);
    });
  }

  return async (input) => {
    const message = await limitConcurrency(runSubprocess, input);
    if ('output' in message) return message.output;
    if ('error' in message) throw message.error;
    const { code, message: detail, extensions } = message.problem;
    throw new ProblemError(code, detail, extensions);
  };
}

function toFailureMessage(error: unknown): TaskMessage<never> {
  if (!(error instanceof ProblemError)) return { error };
  // Serialization drops an error's class and custom properties.
  return { problem: { code: error.code, message: error.message, extensions: error.extensions } };
}

/** Answers the parent process's input with the outcome of `runTask`. */
export function serveTask<Input, Output>(runTask: (input: Input) => Promise<Output>): void {
  process.on('message', async (input: Input) => {
    process.send?.(await runTask(input).then((output) => ({ output }), toFailureMessage));
  });
}
