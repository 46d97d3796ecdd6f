import writeXlsxFile from 'write-excel-file/node';

import { openDatabase } from '../../db/database';
import { serveTask } from '../../lib/subprocess';
import { readAgencyRecords } from './repository';
import { buildSheets } from './sheets';

export interface ExportRequest {
  databaseUrl: string;
}

// The subprocess has its own connection, so the records never pass through the API's memory.
serveTask(async ({ databaseUrl }: ExportRequest) => {
  const database = openDatabase(databaseUrl);
  const records = await readAgencyRecords(database).finally(database.close);
  return writeXlsxFile(buildSheets(records)).toBuffer();
});
