import { screen, waitFor } from '@testing-library/react-native';
import { addMinutes } from 'date-fns/addMinutes';
import { subHours } from 'date-fns/subHours';
import { doctorId } from '@/dev/demo/care-places';
import { demoAccount, newPatient } from '@/tests/support/accounts';
import { givenDoctor, givenRequestedVisit } from '@/tests/support/care-phone';
import { goTo, openApp, pick, restartApp, returnAt, tap, type } from '@/tests/support/phone';

const statusesOf = async (slots) => (await slots()).map(({ status }) => status);
const reminderTimes = (device) =>
  device.notifications.pending
    .get()
    .map(({ trigger }) => trigger.at)
    .sort();

describe('picking a time', () => {
  async function holdNineOClock() {
    const given = await givenDoctor();
    const app = await openApp({ path: `${given.page}/book` });
    await tap(/9:00/);
    await screen.findByText(/^Held for you/);
    return { ...given, ...app };
  }

  test('counts down until the hold runs out', async () => {
    const { device } = await holdNineOClock();

    await returnAt(device, addMinutes(device.now(), 5));

    expect(screen.getByText('Your hold has run out')).toBeOnTheScreen();
  });

  test('and then leaving gives the slot back', async () => {
    const { slots } = await holdNineOClock();

    await tap('Back');
    await tap('Discard');

    await waitFor(async () => expect(await statusesOf(slots)).toEqual(['open', 'open']));
  });

  test('that someone else has just taken says so', async () => {
    const { page, slots } = await givenDoctor();
    await openApp({ path: `${page}/book` });
    await screen.findByText(/9:00/);
    await (await newPatient()).api.post(`/slots/${(await slots())[0].id}/hold`, {});

    await tap(/9:00/);

    expect(await screen.findByText('That time has just been taken. Choose another.')).toBeOnTheScreen();
  });
});

describe('an upcoming visit', () => {
  async function openWithVisit() {
    const given = await givenRequestedVisit();
    const app = await openApp({ account: given.patient });
    await screen.findByText(given.doctor.name);
    return { ...given, ...app };
  }

  test('is on Home without a connection', async () => {
    const { doctor, services } = await openWithVisit();
    await services.catchUp();

    await restartApp({ isOnline: false });

    expect(await screen.findByText(doctor.name)).toBeOnTheScreen();
  });

  test('is reminded of a day and three hours before', async () => {
    const { device, visit } = await openWithVisit();

    const expected = [subHours(visit.start, 24).toISOString(), subHours(visit.start, 3).toISOString()];
    await waitFor(() => expect(reminderTimes(device)).toEqual(expected));
  });

  test('loses its reminders when it is cancelled', async () => {
    const { device, visit } = await openWithVisit();
    await goTo(`/appointments/${visit.id}`);

    await tap('Cancel appointment');
    await tap('Yes, cancel it');
    await screen.findByText('Cancelled');

    await waitFor(() => expect(reminderTimes(device)).toEqual([]));
  });

  test("offers the facility's phone in its last two hours", async () => {
    const { device, visit } = await openWithVisit();
    await returnAt(device, subHours(visit.start, 1));
    await goTo(`/appointments/${visit.id}`);

    await tap('Phone +598 5550 0100');

    expect(device.dialled).toEqual(['+598 5550 0100']);
    expect(screen.queryByText('Cancel appointment')).toBeNull();
  });
});

test('a declined request opens from the inbox, ready to be booked again', async () => {
  const { staff, patient, visit } = await givenRequestedVisit();
  await staff.api.post(`/appointments/${visit.id}/decline`, { reason: 'The doctor is away' });
  await openApp({ account: patient, path: '/inbox' });

  await tap(/The doctor is away/);

  expect(await screen.findByText('Book another visit')).toBeOnTheScreen();
});

test("a review after a completed visit appears on the doctor's page under a first name", async () => {
  await openApp({ account: await demoAccount('pregnant'), path: `/care/doctors/${doctorId('Ana Ferreira')}` });

  await tap(/^(Write a|Edit your) review$/);
  await tap('4 stars');
  await tap('Publish review');

  expect(await screen.findByText('Lucía')).toBeOnTheScreen();
});

describe('staff', () => {
  test('decline a request with a reason', async () => {
    const { staff, doctor, patient, visit } = await givenRequestedVisit();
    await openApp({ account: staff, path: `/staff/doctors/${doctor.id}` });

    await tap(/9:00/);
    await tap('Decline: Ana Test');
    await type('Reason', 'The doctor is away');
    await tap('Decline request');
    await screen.findByText('Declined');

    expect((await patient.api.get(`/appointments/${visit.id}`)).data.staffReason).toBe('The doctor is away');
  });

  test('add a doctor with a fee as they would write it', async () => {
    const { api } = await openApp({ account: await demoAccount('staff'), path: '/staff/doctors/new' });

    await type('Name', 'Dr Zoe Newcomer');
    await tap('Specialty: Choose');
    await tap('Urology');
    await type('Fee for a visit', '1.250,50');
    await tap('Save');
    await screen.findByText('No slots ahead');

    const { items } = (await api.get('/workplace/doctors')).data;
    expect(items).toContainEqual(expect.objectContaining({ name: 'Dr Zoe Newcomer', fee: 1250.5, currency: 'USD' }));
  });

  test('add weekly hours', async () => {
    const { staff, doctor } = await givenDoctor();
    await openApp({ account: staff, path: `/staff/doctors/${doctor.id}/hours` });

    await tap('Friday');
    await tap('60 min');
    await tap(/^Starting on/);
    await pick('2199-01-01');
    await tap('1 week');
    await tap('Add slots');

    expect(await screen.findByText('16 slots added.')).toBeOnTheScreen();
  });

  test('block a slot with a tap', async () => {
    const { staff, doctor } = await givenDoctor();
    await openApp({ account: staff, path: `/staff/doctors/${doctor.id}` });

    await tap(/9:20/);

    expect(await screen.findByRole('button', { name: 'Blocked' })).toHaveTextContent(/9:20/);
  });
});
