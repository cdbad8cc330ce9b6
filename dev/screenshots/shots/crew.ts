import type { CrewJob, DispatchBoard } from '@halewise/core/ambulance/dispatch';
import { subSeconds } from 'date-fns/subSeconds';
import { demoId } from '../../demo/demo';
import { TOWN_CENTRE } from '../../town/centre';
import type { Shot } from '../shot';
import { openStaged } from '../staged-answers';

const REQUEST = { ...TOWN_CENTRE, id: demoId('ambulance/staged'), note: 'Oxygen 88%. Second floor, blue door.' };

const JOB: CrewJob = {
  ...REQUEST,
  status: 'en_route',
  patientName: 'Lucía Pereira',
  callBackNumber: '+598 5550 0170',
  card: {
    ageYears: 31,
    sex: 'female',
    bloodGroup: 'O+',
    allergies: ['Penicillins'],
    conditions: ['Asthma'],
    medicines: ['Folic acid · 400 mcg', 'Labetalol · 100 mg'],
    weeksPregnant: 32,
    alerts: [],
    contact: { name: 'Martín Pereira', relation: 'Partner', phone: '+598 5550 0171' },
  },
};

function onDuty(name: string, screen: string, work: (now: Date) => Partial<DispatchBoard>): Shot {
  function board(): DispatchBoard {
    const now = new Date();
    const asOf = now.toISOString();
    const position = { lat: TOWN_CENTRE.lat + 0.007, lng: TOWN_CENTRE.lng + 0.019, at: asOf };
    const quiet = { offers: [], job: null, calledOff: null };
    return { unitName: 'Riverside unit 4', isOnDuty: true, position, asOf, ...quiet, ...work(now) };
  }
  return {
    name,
    as: 'crew',
    path: '/crew',
    act: openStaged(screen, { '/dispatch': board, [`/ambulance/${JOB.id}/position`]: () => ({}) }),
  };
}

export const shots: Shot[] = [
  { name: 'off-duty', as: 'crew', path: '/crew' },
  onDuty('request', '/crew', (now) => ({
    offers: [{ ...REQUEST, metres: 1900, createdAt: subSeconds(now, 24).toISOString() }],
  })),
  onDuty('job', '/crew/job', () => ({ job: JOB })),
  onDuty('on-scene', '/crew/job', () => ({ job: { ...JOB, status: 'on_scene' } })),
  onDuty('with-job', '/crew', () => ({ job: JOB })),
  onDuty('called-off', '/crew', (now) => {
    const at = now.toISOString();
    return { calledOff: { id: JOB.id, outcome: 'cancelled', acceptedAt: at, arrivedAt: null, endedAt: at } };
  }),
  { name: 'past-jobs', as: 'crew', path: '/crew/past-jobs' },
];
