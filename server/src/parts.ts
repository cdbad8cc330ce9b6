import type { Logger } from 'pino';
import type { DatabasePool } from './database/connect';
import type { FileStore } from './files/file-store';
import type { Mailer } from './mail/mailer';
import type { Analyser } from './symptoms/analyser';
import type { TileSource } from './tiles/tile-source';

/** Everything outside the server's own code. An entry point hands these in. */
export interface ServerParts {
  db: DatabasePool;
  mailer: Mailer;
  files: FileStore;
  tiles: TileSource;
  analyser: Analyser;
  logger: Logger;
  now: () => Date;
  newSignInCode: (email: string) => string;
  authSecret: string;
  emergencyNumber: string;
}
