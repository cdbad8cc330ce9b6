import { startSession } from '@halewise/server/auth/sessions';
import axios from 'axios';
import { onTestFinished } from 'vitest';
import { dataDeviceStandIn, newDisk } from '@/dev/stand-ins/data-device';
import { selectEntries } from '@/src/store/logs/select';
import { createDataServices } from '@/src/store/services';

const never = () => new Promise(() => {});

/**
 * The app's data layer with no screens, talking to a test server.
 * `mishap(request)` may answer 'lost request', 'lost reply', or a status for the server to give instead.
 */
export function headlessPhone(server) {
  const disk = newDisk();

  async function send(config) {
    const mishap = phone.mishap(config);
    if (mishap === 'lost request') throw new Error(mishap);
    if (typeof mishap === 'number') return { status: mishap, data: { code: 'mishap', message: 'The server said no.' } };
    const reply = await server.app.inject({
      method: config.method,
      url: axios.getUri(config),
      headers: config.headers.toJSON(),
      payload: config.data,
    });
    if (mishap === 'lost reply') throw new Error(mishap);
    return { status: reply.statusCode, data: reply.body };
  }

  const phone = {
    disk,
    mishap: () => null,
    state: () => phone.store.getState(),
    entries: (log) => selectEntries(phone.state(), log),
    unsent: () => phone.state().outbox.items,

    /** Stops the app dead: nothing that it was doing reaches the disk any more. */
    kill() {
      if (!phone.device) return;
      Object.assign(phone.device.storage, { setItem: never, multiRemove: never });
      Object.assign(phone.device.secureStore, { set: never, remove: never });
      phone.device.isOnline.set(false);
      void phone.sync.interrupt();
    },
    async restart({ isOnline = phone.device?.isOnline.get() ?? true, tamper = () => {} } = {}) {
      phone.kill();
      phone.device = dataDeviceStandIn(send, disk);
      phone.device.isOnline.set(isOnline);
      tamper(phone.device);
      Object.assign(phone, createDataServices(phone.device, 'http://localhost'));
      await phone.open();
    },
    async signIn(user) {
      await phone.session.start({ user, token: await startSession(server.db, user.id, server.parts.now()) });
      await phone.sync.run();
    },
    async reconnect() {
      phone.device.isOnline.set(true);
      await phone.sync.run();
    },
  };
  onTestFinished(phone.kill);
  return phone;
}

export async function phoneSignedInAs(server, user, { isOnline = true } = {}) {
  const phone = headlessPhone(server);
  await phone.restart();
  await phone.signIn(user);
  phone.device.isOnline.set(isOnline);
  return phone;
}
