import { unreachable } from '@/src/api/api-error';
import { demoAccount, newAddress, newPatient, signInAs } from './accounts';
import { newDevice, openApp } from './phone';

/** Test files share one server, so each test has a town of its own, out of reach of the others' crews. */
export function newTown() {
  const home = { lat: Math.random() * 100 - 50, lng: Math.random() * 340 - 170 };
  return { home, kmAway: (km) => ({ ...home, lat: home.lat + km / 111.195 }) };
}

/** A crew of this test's own that a moderator has approved. */
export async function newCrew() {
  const crew = await signInAs(newAddress());
  const form = { applicantName: 'Diego Test', licence: 'AMB 1', unitName: 'Unit 9', phone: '+598 5550 0109' };
  await crew.api.post('/applications/crew', form);
  const { application } = (await crew.api.get('/me/application')).data;
  const moderator = await demoAccount('moderator');
  await moderator.api.post(`/applications/${application.id}/decision`, { decision: 'approved' });
  return { ...crew, user: (await crew.api.get('/me')).data };
}

export async function crewOnDutyAt(position) {
  const { api } = await newCrew();
  await api.put('/dispatch/duty', { isOnDuty: true });
  await api.put('/dispatch/position', position);
  const board = async () => (await api.get('/dispatch')).data;
  const requestUrl = async () => {
    const { job, offers } = await board();
    return `/ambulance/${(job ?? offers[0]).id}`;
  };
  return {
    board,
    send: async (action) => api.post(`${await requestUrl()}/${action}`, {}),
    driveTo: async (point) => api.put(`${await requestUrl()}/position`, point),
  };
}

export async function patientWaitingAt(point, details = {}) {
  const account = await newPatient();
  const { data } = await account.api.post('/ambulance', { ...point, note: 'Chest pain', ...details });
  const url = `/ambulance/${data.id}`;
  return {
    account,
    url,
    seen: async () => (await account.api.get(url)).data,
    cancel: () => account.api.post(`${url}/cancel`, {}),
  };
}

/** Opens the app on a phone that is at this point. */
export function openAppAt(point, options = {}) {
  const device = newDevice();
  device.location.position.set(point);
  return openApp({ ...options, device });
}

/** Changes what the app gets from one address. `answer` is handed the real call, to make or not. */
export function interceptCalls({ http }, url, answer) {
  const { request } = http;
  http.request = async (call) => (call.url === url ? answer(() => request(call)) : request(call));
}

export const lostOnTheWay = () => Promise.reject(unreachable());
