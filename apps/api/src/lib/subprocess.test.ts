import assert from 'node:assert/strict';
import { test } from 'node:test';

import { MINUTE_MS } from '@openside/domain';

import { createSubprocessRunner, SubprocessLimitError } from './subprocess';

function createRunner(context, taskTimeoutMs = MINUTE_MS) {
  const runner = createSubprocessRunner(new URL('../../test/subprocess-task.ts', import.meta.url), {
    taskTimeoutMs,
    idleTimeoutMs: MINUTE_MS,
    maxHeapMegabytes: 256,
  });
  context.after(runner.stopSubprocess);
  return runner;
}

test('consecutive tasks share one subprocess', async (context) => {
  const { runTask } = createRunner(context);
  const processIds = await Promise.all([runTask({}), runTask({})]);
  assert.equal(new Set([process.pid, ...processIds]).size, 2);
});

test('a task that exceeds its timeout is killed', async (context) => {
  const { runTask } = createRunner(context, 50);
  await assert.rejects(runTask({ behaviour: 'hang' }), SubprocessLimitError);
});

test('the task after a crash runs in a new subprocess', async (context) => {
  const { runTask } = createRunner(context);
  await assert.rejects(runTask({ behaviour: 'crash' }), /exited with code 1/);
  assert.equal(typeof (await runTask({})), 'number');
});
