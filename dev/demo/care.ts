import { addDays, localMoment } from '@halewise/core/time/calendar';
import { applications } from '@halewise/server/accounts/tables';
import { addSlots } from '@halewise/server/care/slots/pattern';
import { doctors } from '@halewise/server/care/tables';
import { workplaceOf } from '@halewise/server/facilities/queries';
import { facilities } from '@halewise/server/facilities/tables';
import { DOCTORS, FACILITIES, facilityId } from './care-places';
import { seedReviews } from './care-reviews';
import { seedVisits, VISIT_MINUTES } from './care-visits';
import { wobble, type Demo } from './demo';

const MORNINGS = { from: '09:00', to: '11:40', weekdays: [1, 2, 3, 4, 5] };
const AFTERNOONS = { from: '14:00', to: '18:00', weekdays: [1, 3, 5, 6] };

async function seedListings({ parts: { db }, people, today }: Demo): Promise<void> {
  const { timeZone } = await workplaceOf(db, people.staff);
  const places = FACILITIES.map(([key, name, kind, lat, lng, address], place) => ({
    id: facilityId(key),
    phone: `+598 5550 0${111 + place}`,
    verified: true,
    name,
    kind,
    lat,
    lng,
    address,
    timeZone,
  }));
  await db.insert(facilities).values(places).onConflictDoNothing();

  const approvals = places.map(({ id }, place) => ({
    facilityId: id,
    licence: `MSP 09-${1200 + 37 * place}`,
    status: 'approved' as const,
    at: localMoment(addDays(today, -120 - place)).toISOString(),
  }));
  await db.insert(applications).values(approvals).onConflictDoNothing();

  const withFees = DOCTORS.map((doctor) => ({
    ...doctor,
    fee: 45 + 5 * Math.round(3 * wobble(doctor.id)),
    currency: 'USD',
  }));
  await db.insert(doctors).values(withFees).onConflictDoNothing();
}

function seedSlots({ parts: { db, now }, people, today }: Demo): Promise<unknown> {
  return Promise.all(
    DOCTORS.map((doctor, place) => {
      const pattern = {
        ...(place % 2 === 0 ? MORNINGS : AFTERNOONS),
        minutes: VISIT_MINUTES,
        firstDay: today,
        weeks: 2,
      };
      return addSlots(db, { ...people.staff, facilityId: doctor.facilityId }, doctor.id, pattern, now());
    }),
  );
}

export async function seedCare(demo: Demo): Promise<void> {
  await seedListings(demo);
  await seedVisits(demo);
  await seedSlots(demo);
  await seedReviews(demo);
}
