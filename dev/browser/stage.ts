import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import sirv from 'sirv';
import { runExpo } from '../expo';

/** Where a browser finds the preview, and the server that it is to talk to. */
export interface Stage {
  previewUrl: string;
  apiUrl: string;
}

/** A fresh export of the preview, on a free port. */
export async function servePreview(): Promise<{ url: string; stop(): void }> {
  const exported = join(__dirname, '../preview/dist');
  await runExpo(['export', '--no-minify', '--platform', 'web', '--output-dir', exported, 'dev/preview']);
  const site = createServer(sirv(exported, { single: true, dotfiles: true })).listen(0, '127.0.0.1');
  await once(site, 'listening');

  return {
    url: `http://127.0.0.1:${(site.address() as AddressInfo).port}`,
    stop: () => site.close().closeAllConnections(),
  };
}
