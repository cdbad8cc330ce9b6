import { SetupError } from './setup-error';

/** Runs a dev command. A problem that the developer can mend is printed without a stack trace. */
export function runScript(script: () => Promise<void>): void {
  script().catch((error: unknown) => {
    console.error(error instanceof SetupError ? `\n${error.message}\n` : error);
    process.exit(1);
  });
}
