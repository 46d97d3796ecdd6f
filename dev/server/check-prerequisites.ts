import { exitWithError } from '../../apps/api/src/cli/exit-with-error';
import { findChromium } from './chromium';
import { checkServerConnection } from './postgres';

await checkServerConnection().then(findChromium).catch(exitWithError);
