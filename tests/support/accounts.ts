import { randomUUID } from 'node:crypto';
import axios from 'axios/dist/node/axios.cjs';
import { TEST_CODE, TEST_DOMAIN } from '@/dev/logins';

export const nodeAdapter = axios.getAdapter('http');

/** Axios's own error holds its socket, and a Jest worker dies when it tries to report that. */
function throwPlainly({ config, message, response }) {
  throw new Error(`${config.method} ${config.url}: ${message} ${JSON.stringify(response?.data ?? '')}`);
}

function clientFor(token?) {
  const headers = token && { Authorization: `Bearer ${token}` };
  const client = axios.create({ baseURL: process.env.TEST_API_URL, adapter: nodeAdapter, headers });
  client.interceptors.response.use(null, throwPlainly);
  return client;
}

export const newAddress = () => `${randomUUID()}@${TEST_DOMAIN}`;

/** Signs in over the API. `api` is an axios client that calls the real server as this account. */
export async function signInAs(email) {
  await clientFor().post('/auth/request-code', { email });
  const { data } = await clientFor().post('/auth/verify', { email, code: TEST_CODE });
  return { ...data, api: clientFor(data.token) };
}

/** A patient of this test's own, with a profile and no entries. */
export async function newPatient(profile = {}) {
  const account = await signInAs(newAddress());
  const { data: user } = await account.api.patch('/me', {
    name: 'Ana Test',
    birthDate: '1990-05-01',
    sex: 'female',
    ...profile,
  });
  return { ...account, user };
}

/** One of the demo's test logins. All test files share its session, so no test may sign it out. */
export async function demoAccount(login) {
  const token = JSON.parse(process.env.TEST_TOKENS)[login];
  const api = clientFor(token);
  return { token, api, user: (await api.get('/me')).data };
}
