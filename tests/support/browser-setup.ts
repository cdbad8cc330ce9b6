import { servePreview } from '@/dev/browser/stage';
import { startSideServer } from './side-server';

export default async function setUp() {
  const [preview, server] = await Promise.all([servePreview(), startSideServer()]);
  Object.assign(process.env, { TEST_PREVIEW_URL: preview.url, TEST_API_URL: server.url });
  return async () => {
    preview.stop();
    await server.stop();
  };
}
