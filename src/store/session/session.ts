import { noContent } from '@halewise/core/contracts/fields';
import { SIGNED_OUT_CODE, type SignedIn } from '@halewise/core/users/sign-in';
import { api } from '@/src/api/api';
import { ApiError } from '@/src/api/api-error';
import type { Http } from '@/src/api/http';
import type { SecureStore } from '@/src/device/storage';
import { SECRETS } from '../disk/secrets';
import { oneAtATime } from '../one-at-a-time';
import type { PersistedStore } from '../store';
import type { Sync } from '../sync/sync';
import { wiped } from '../wiped';
import { sessionExpired, sessionStarted } from './session-slice';
import type { TokenHolder } from './token';

export interface Session {
  /** Starts a session. If the phone holds someone else's data, that is wiped first. */
  start(signedIn: SignedIn): Promise<void>;
  signOut(): Promise<void>;
  /** Removes everything of the person's from this phone. A step that fails holds up no other, and is thrown. */
  wipe(): Promise<void>;
  /** Adds a step to every wipe, for what a feature keeps outside the store. */
  onWipe(step: () => Promise<void>): void;
  handleRejection(error: ApiError): Promise<void>;
  /** Tells the server of a sign-out that it has not heard of yet. */
  revokeEndedToken(): Promise<void>;
}

interface SessionParts extends Pick<PersistedStore, 'store' | 'flush'> {
  http: Http;
  token: TokenHolder;
  sync: Sync;
  secureStore: SecureStore;
}

export function createSession({ store, flush, http, token, sync, secureStore }: SessionParts): Session {
  const wipeSteps: (() => Promise<void>)[] = [];

  // The person goes first. Nothing more can then be written for them, and a launch that finds nobody finishes the wipe.
  const wipe = oneAtATime(async () => {
    token.forget();
    await sync.interrupt();
    store.dispatch(wiped());
    store.dispatch(api.util.resetApiState());

    const failures: unknown[] = [];
    for (const step of [flush, token.drop, ...wipeSteps]) await step().catch((error) => failures.push(error));
    if (failures.length > 0) throw failures[0];
  });

  async function revokeEndedToken(): Promise<void> {
    const ended = await secureStore.get(SECRETS.tokenToRevoke);
    if (!ended) return;
    try {
      const headers = { Authorization: `Bearer ${ended}` };
      await http.request({ method: 'POST', url: '/auth/sign-out', data: {}, headers, answer: noContent });
    } catch (error) {
      const isAlreadyEnded = error instanceof ApiError && error.status === 401;
      if (!isAlreadyEnded) return;
    }
    await secureStore.remove(SECRETS.tokenToRevoke);
  }

  return {
    async start({ token: newToken, user }) {
      if (store.getState().session.user?.id !== user.id) await wipe();
      await token.keep(newToken);
      store.dispatch(sessionStarted(user));
      await flush();
      void sync.run();
    },
    async signOut() {
      const ending = token.current();
      if (ending) await secureStore.set(SECRETS.tokenToRevoke, ending);
      await wipe();
      void revokeEndedToken();
    },
    async handleRejection(error) {
      if (error.code === SIGNED_OUT_CODE) return wipe();
      store.dispatch(sessionExpired());
      await token.drop();
    },
    wipe,
    onWipe: (step) => void wipeSteps.push(step),
    revokeEndedToken,
  };
}
