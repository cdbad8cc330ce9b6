import which from 'which';
import { SetupError } from '../setup-error';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];

export function chromiumPath(): string {
  const path = process.env.CHROMIUM_PATH || NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!path) throw new SetupError('Chromium is not on the PATH. Install it, or set CHROMIUM_PATH to the program.');
  return path;
}
