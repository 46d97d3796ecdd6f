import { type ChildProcess, fork } from 'node:child_process';

import pLimit from 'p-limit';

import { ProblemError } from './problem-error';

interface SubprocessOptions {
  taskTimeoutMs: number;
  /** How long the subprocess waits for another task. Starting one takes about a second. */
  idleTimeoutMs: number;
  maxHeapMegabytes: number;
}

type TaskMessage<Output> =
  | { output: Output }
  | { problem: Pick<ProblemError, 'code' | 'message' | 'extensions'> }
  | { error: unknown };

interface SubprocessRunner<Input, Output> {
  runTask(input: Input): Promise<Output>;
  stopSubprocess(): void;
}

/** The subprocess was killed for exceeding `taskTimeoutMs` or `maxHeapMegabytes`. */
export class SubprocessLimitError extends Error {}

function sendTask<Output>(subprocess: ChildProcess, input: object): Promise<TaskMessage<Output>> {
  return new Promise((resolve, reject) => {
    function handleExit(exitCode: number | null, signal: string | null): void {
      reject(
        signal
          ? new SubprocessLimitError(`The subprocess was killed by ${signal}`)
          : new Error(`The subprocess exited with code ${exitCode}`),
      );
    }
    subprocess.once('exit', handleExit).once('error', reject);
    subprocess.once('message', (message: TaskMessage<Output>) => {
      subprocess.off('exit', handleExit).off('error', reject);
      resolve(message);
    });
    subprocess.send(input);
  });
}

/**
 * Runs tasks one at a time in the module at `moduleUrl`, which calls `serveTask`. The process starts
 * on demand, so its CPU-bound work blocks no request and an idle API holds none of its memory.
 */
export function createSubprocessRunner<Input extends object, Output>(
  moduleUrl: URL,
  { taskTimeoutMs, idleTimeoutMs, maxHeapMegabytes }: SubprocessOptions,
): SubprocessRunner<Input, Output> {
  const runSerially = pLimit(1);
  let subprocess: ChildProcess | undefined;
  let stopTimer: NodeJS.Timeout | undefined;

  function stopSubprocess(): void {
    clearTimeout(stopTimer);
    subprocess?.kill();
    subprocess = undefined;
  }

  function scheduleStop(delayMs: number): void {
    clearTimeout(stopTimer);
    stopTimer = setTimeout(stopSubprocess, delayMs).unref();
  }

  async function runTask(input: Input): Promise<Output> {
    if (!subprocess?.connected) {
      subprocess = fork(moduleUrl, {
        execArgv: ['--import', 'tsx', `--max-old-space-size=${maxHeapMegabytes}`],
        serialization: 'advanced',
      });
    }
    scheduleStop(taskTimeoutMs);
    const message = await sendTask<Output>(subprocess, input).finally(() =>
      scheduleStop(idleTimeoutMs),
    );
    if ('output' in message) return message.output;
    if ('error' in message) throw message.error;
    const { code, message: detail, extensions } = message.problem;
    throw new ProblemError(code, detail, extensions);
  }

  return { runTask: (input) => runSerially(runTask, input), stopSubprocess };
}

function toFailureMessage(error: unknown): TaskMessage<never> {
  if (!(error instanceof ProblemError)) return { error };
  // Serialization drops an error's class and custom properties.
  return { problem: { code: error.code, message: error.message, extensions: error.extensions } };
}

/** Answers each input from the parent process with the outcome of `runTask`. */
export function serveTask<Input, Output>(runTask: (input: Input) => Promise<Output>): void {
  process.on('message', async (input: Input) => {
    process.send?.(await runTask(input).then((output) => ({ output }), toFailureMessage));
  });
}
