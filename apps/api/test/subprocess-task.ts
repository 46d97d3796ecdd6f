import { serveTask } from '../src/lib/subprocess';

serveTask(async ({ behaviour }) => {
  if (behaviour === 'hang') await new Promise(() => {});
  if (behaviour === 'crash') process.exit(1);
  return process.pid;
});
