import { randomUUID } from 'node:crypto';
import { addDays, localDate } from '@halewise/core/time/calendar';
import { demoAccount, newPatient } from './accounts';

/** A new doctor at the staff login's hospital, with slots at 09:00 and 09:20 ten days from now. */
export async function givenDoctor() {
  const staff = await demoAccount('staff');
  const { data: doctor } = await staff.api.post('/workplace/doctors', {
    name: `Dr ${randomUUID()}`,
    specialty: 'urology',
  });
  const slotsUrl = `/workplace/doctors/${doctor.id}/slots`;
  const firstDay = addDays(localDate(new Date()), 10);
  const weekdays = [new Date(firstDay).getUTCDay()];
  await staff.api.post(slotsUrl, { weekdays, from: '09:00', to: '09:40', minutes: 20, firstDay, weeks: 1 });

  const slots = async () => (await staff.api.get(slotsUrl)).data.items;
  return { staff, doctor, slots, page: `/care/doctors/${doctor.id}` };
}

export async function givenRequestedVisit() {
  const [given, patient] = [await givenDoctor(), await newPatient()];
  const [slot] = await given.slots();
  const { data: visit } = await patient.api.post('/appointments', { slotId: slot.id, reason: 'A check-up' });
  return { ...given, patient, visit };
}
