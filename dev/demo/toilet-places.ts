import { METRES_PER_DEGREE } from '@halewise/core/geo/area';
import { toRadians } from '@halewise/core/geo/point';
import type { toilets } from '@halewise/server/toilets/tables';
import { TOWN_CENTRE } from '../town/centre';
import { demoId } from './demo';

type DemoToilet = typeof toilets.$inferInsert & { id: string };

export const toiletId = (name: string): string => demoId(`toilet/${name}`);

/** `north` and `east` are metres from the middle of the town. */
function toilet(name: string, north: number, east: number, facts: Partial<DemoToilet> = {}): DemoToilet {
  const lat = TOWN_CENTRE.lat + north / METRES_PER_DEGREE;
  const lng = TOWN_CENTRE.lng + east / METRES_PER_DEGREE / Math.cos(toRadians(lat));
  return { id: toiletId(name), name, lat, lng, ...facts };
}

const FREE_FOR_ALL = { access: 'public', paid: false } as const;
const WELL_EQUIPPED = { accessible: true, babyChanging: true };

/** The best-described toilet, which the `mother` login added. */
export const PAVILION = toilet('Park gate pavilion', -120, 160, {
  ...FREE_FOR_ALL,
  ...WELL_EQUIPPED,
  hours: 'Every day, 7:00 to 21:00',
  note: 'Behind the kiosk, on the left as you enter the park.',
});

export const TOILETS = [
  toilet('Clinic annexe', 80, -70, { access: 'key', accessible: true, note: 'Ask at reception for the keycard.' }),
  PAVILION,
  toilet('Café Ombú', 260, 110, { access: 'customers', paid: false, accessible: false, hours: '8:00 to 19:00' }),
  toilet('Corner kiosk', 180, -330, { access: 'public', paid: true }),
  toilet('Bus terminal, arrivals', -190, -470, { ...FREE_FOR_ALL, ...WELL_EQUIPPED, hours: 'Day and night' }),
  toilet('Bus terminal, food court', -130, -570, { ...FREE_FOR_ALL, accessible: true, babyChanging: false }),
  toilet('Bus terminal, car park', -260, -560, { access: 'public', paid: true, accessible: false }),
  toilet('Playground', -330, 480, { ...FREE_FOR_ALL, babyChanging: true, hours: 'Sunrise to sunset' }),
  toilet('Running track', -400, 540, { ...FREE_FOR_ALL }),
  toilet('Neighbourhood library', 520, 420, { ...FREE_FOR_ALL, ...WELL_EQUIPPED, hours: 'Weekdays, 9:00 to 18:00' }),
  toilet('Stadium, north stand', -150, 760, { access: 'customers', accessible: true, hours: 'Match days' }),
  toilet('Petrol station', 830, -260, { access: 'key', paid: false, note: 'The key hangs by the till.' }),
  toilet('Covered market', -940, -380, { access: 'public', paid: true, ...WELL_EQUIPPED }),
  toilet('Fountain square', 1150, 600),
  toilet('Cheap phones, call now', 400, -700, { note: 'Best prices in town.' }),
];
