import { buffer } from 'node:stream/consumers';
import { fromBufferPromise } from 'yauzl';
import { callerOf } from './test-server';

/** A caller's export, as each file's content by its path in the zip. */
export async function exportOf(caller, query = '') {
  const zip = await fromBufferPromise((await caller.get(`/me/export${query}`)).body);
  const files = {};
  for await (const entry of zip.eachEntry())
    files[entry.fileName] = await buffer(await zip.openReadStreamPromise(entry));
  return files;
}

/** Deletes as the app does. The erasing is left in the queue. */
export async function deleteAccount(server, caller) {
  await caller.post('/me/deletion/code');
  return caller.post('/me/deletion', { code: server.lastCodeFor(caller.user.email) });
}

export async function signInByCode(server, email, phoneName?) {
  await server.stranger.post('/auth/request-code', { email });
  const { body } = await server.stranger.post('/auth/verify', { email, code: server.lastCodeFor(email), phoneName });
  return { user: body.user, ...callerOf(server.app, body.token) };
}
