import { crews } from '@halewise/server/accounts/tables';
import { ambulanceRequests, crewDuties } from '@halewise/server/ambulance/tables';
import { beforeEach } from 'vitest';
import { CARD } from './emergency-card';

export const HOME = { lat: -34.9, lng: -56.16 };
/** 2.2 km from `HOME`. */
export const STATION = { lat: -34.88, lng: -56.16 };

const ACTIONS_TO_REACH = {
  requested: [],
  accepted: ['accept'],
  en_route: ['accept', 'set-off'],
  on_scene: ['accept', 'set-off', 'arrive'],
  done: ['accept', 'set-off', 'arrive', 'finish'],
  cancelled: ['accept', 'cancel'],
};

/** Crews and requests on a test server. Each test starts with none. Call it at the top of the file. */
export function dispatchOn(server) {
  beforeEach(async () => {
    await server.db.delete(ambulanceRequests);
    await server.db.delete(crewDuties);
  });

  async function crewOnDuty(position = STATION) {
    const crew = await server.newUser({ role: 'crew' });
    await server.db.insert(crews).values({ userId: crew.user.id, unitName: 'Unit 4', phone: '+598 5550 0104' });
    await crew.put('/dispatch/duty', { isOnDuty: true });
    await crew.put('/dispatch/position', position);
    return { ...crew, board: async () => (await crew.get('/dispatch')).body };
  }

  async function newRequest() {
    const patient = await server.newUser();
    const input = { ...HOME, note: 'Chest pain', callBackNumber: '099 123 456', card: CARD };
    const { id } = (await patient.post('/ambulance', input)).body;
    const url = `/ambulance/${id}`;
    return { patient, id, url, seen: async () => (await patient.get(url)).body };
  }

  /** A request in this status, and the crew that brought it there. */
  async function requestThatIs(status) {
    const crew = await crewOnDuty();
    const request = await newRequest();
    for (const action of ACTIONS_TO_REACH[status]) {
      await (action === 'cancel' ? request.patient : crew).post(`${request.url}/${action}`);
    }
    return { ...request, crew };
  }

  return { crewOnDuty, newRequest, requestThatIs };
}
