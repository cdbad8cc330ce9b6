import type { AmbulanceRequest } from '@halewise/core/ambulance/request';
import { subSeconds } from 'date-fns/subSeconds';
import { demoId } from '../../demo/demo';
import { TOWN_CENTRE } from '../../town/centre';
import type { Shot } from '../shot';
import { openStaged } from '../staged-answers';

const ago = (seconds: number): string => subSeconds(new Date(), seconds).toISOString();

const waiting = (): AmbulanceRequest => ({
  ...TOWN_CENTRE,
  id: demoId('ambulance/staged'),
  patientId: demoId('patient'),
  note: 'Oxygen 88%',
  status: 'requested',
  ending: null,
  hasCard: true,
  wasHandedBack: false,
  isOnOffer: true,
  crewId: null,
  unitName: null,
  crewPhone: null,
  crewLat: null,
  crewLng: null,
  crewAt: null,
  createdAt: ago(24),
  updatedAt: ago(24),
  asOf: ago(0),
});

const enRoute = (secondsSilent: number): Partial<AmbulanceRequest> => ({
  status: 'en_route',
  unitName: 'Riverside unit 4',
  crewPhone: '+598 5550 0104',
  crewLat: TOWN_CENTRE.lat + 0.012,
  crewLng: TOWN_CENTRE.lng + 0.015,
  crewAt: ago(secondsSilent),
});

function tracking(name: string, state: () => Partial<AmbulanceRequest>): Shot {
  const path = `/ambulance/${waiting().id}`;
  return {
    name,
    as: 'pregnant',
    path: '/emergency-card',
    act: openStaged(path, { [path]: () => ({ ...waiting(), ...state() }) }),
  };
}

export const shots: Shot[] = [
  {
    name: 'request',
    as: 'pregnant',
    path: '/emergency-card',
    act: openStaged('/ambulance?reason=Oxygen 88%25', { '/ambulance/cover': () => ({ hasFreeCrew: true }) }),
  },
  { name: 'no-crew', as: 'pregnant', path: '/ambulance', act: (page) => page.getByText('Phone 911 now').waitFor() },
  tracking('waiting', waiting),
  tracking('unanswered', () => ({ createdAt: ago(200) })),
  tracking('en-route', () => enRoute(2)),
  tracking('connection-lost', () => enRoute(70)),
  tracking('on-scene', () => ({
    ...enRoute(2),
    status: 'on_scene',
    crewLat: TOWN_CENTRE.lat + 0.0004,
    crewLng: TOWN_CENTRE.lng,
  })),
  tracking('done', () => ({ status: 'done', ending: 'done' })),
  tracking('lapsed', () => ({ status: 'cancelled', ending: 'lapsed' })),
  {
    name: 'home',
    as: 'new patient',
    path: '/emergency-card',
    act: openStaged('/home', {
      '/ambulance/open': () => ({ id: waiting().id }),
      [`/ambulance/${waiting().id}`]: () => ({ ...waiting(), ...enRoute(2) }),
    }),
  },
  { name: 'card', as: 'chronic', path: '/emergency-card' },
  { name: 'contact', as: 'pregnant', path: '/emergency-card/contact' },
  { name: 'stuck-jobs', as: 'moderator', path: '/moderator/jobs' },
];
