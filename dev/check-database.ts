import { checkDatabaseServer } from './database';
import { runScript } from './run-script';

runScript(checkDatabaseServer);
