import { getExportFileName, MINUTE_MS, toCalendarDate, XLSX_MIME_TYPE } from '@openside/domain';

import type { ApiPlugin } from '../../dependencies';
import { createSubprocessRunner } from '../../lib/subprocess';
import { ADMIN_ACCESS } from '../../plugins/access-control';
import type { ExportRequest } from './export-process';

export const exportRoutes: ApiPlugin = async (app, { config, clock }) => {
  const exporter = createSubprocessRunner<ExportRequest, Buffer>(
    new URL('export-process.ts', import.meta.url),
    { taskTimeoutMs: 5 * MINUTE_MS, idleTimeoutMs: 0, maxHeapMegabytes: 2048 },
  );
  app.addHook('onClose', async () => exporter.stopSubprocess());

  app.get('/exports/workbook', { config: ADMIN_ACCESS }, async (_request, reply) => {
    const workbook = await exporter.runTask({ databaseUrl: config.DATABASE_URL });
    const fileName = getExportFileName(toCalendarDate(clock.getTimestamp()));
    return reply
      .type(XLSX_MIME_TYPE)
      .header('Content-Disposition', `attachment; filename="${fileName}"`)
      .send(workbook);
  });
};
