import { serveTask } from '../../lib/subprocess';
import { parseImportFile } from './parse-file';

serveTask(parseImportFile);
