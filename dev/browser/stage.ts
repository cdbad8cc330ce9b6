import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import sirv from 'sirv';
import { runExpo } from '../expo';
import { startScratchServer } from '../scratch-server';

export interface StageAddresses {
  previewUrl: string;
  apiUrl: string;
}

/** A fresh export of the preview, and a server with a fresh demo for it to talk to. */
export async function setStage(): Promise<StageAddresses & { strike(): Promise<void> }> {
  const exported = join(__dirname, '../preview/dist');
  await runExpo(['export', '--no-minify', '--platform', 'web', '--output-dir', exported, 'dev/preview']);
  const api = await startScratchServer();
  const site = createServer(sirv(exported, { single: true, dotfiles: true })).listen(0, '127.0.0.1');
  await once(site, 'listening');

  return {
    previewUrl: `http://127.0.0.1:${(site.address() as AddressInfo).port}`,
    apiUrl: api.url,
    async strike() {
      site.close().closeAllConnections();
      await api.stop();
    },
  };
}
