import type { Database, DatabasePool } from './database/connect';
import type { App } from './http/app';
import type { Job } from './jobs/job';
import type { ServerParts } from './parts';

export interface AdminCommand {
  /** The name and its arguments, such as `add-moderator <email>`. */
  usage: string;
  description: string;
  /** Answers with the closing line for the operator, or throws a `Refusal`. */
  run(db: DatabasePool, args: string[], showProgress: (line: string) => void): Promise<string>;
}

/** All that one feature adds to the server. */
export interface Feature {
  routes(app: App, parts: ServerParts): void | Promise<void>;
  jobs?: Job[];
  commands?: AdminCommand[];
  loadBundledData?(db: Database): Promise<void>;
}
