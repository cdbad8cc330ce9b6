import { screen } from '@testing-library/react-native';
import { givenDoctor, givenRequestedVisit } from '../support/care-phone';
import { closeApp, goTo, openApp, tap, type } from '../support/phone';

test('booking an open slot makes a requested appointment', async () => {
  const { page } = await givenDoctor();
  await openApp({ path: page });

  await tap('Book a visit');
  await tap(/9:00/);
  await type('Reason for the visit', 'A cough that will not go');
  await tap(/^Request .* at /);

  expect(await screen.findByText('Requested')).toBeOnTheScreen();
});

describe('when staff confirm a request', () => {
  async function confirmAsStaff() {
    const given = await givenRequestedVisit();
    await openApp({ account: given.staff, path: `/staff/visits/${given.visit.id}` });
    await tap('Confirm: Ana Test');
    await screen.findByText('Confirmed. The patient has been told.');
    return given;
  }

  test('the patient sees it confirmed', async () => {
    const { patient } = await confirmAsStaff();
    await closeApp();

    await openApp({ account: patient, path: '/appointments' });

    expect(await screen.findByText('Confirmed')).toBeOnTheScreen();
  });

  test('the slot shows booked', async () => {
    const { doctor } = await confirmAsStaff();

    await goTo(`/staff/doctors/${doctor.id}`);

    expect(await screen.findByRole('button', { name: 'Booked' })).toHaveTextContent(/9:00/);
  });
});

test('reviewing a doctor without a completed visit is blocked with an explanation', async () => {
  const { patient, page } = await givenRequestedVisit();
  await openApp({ account: patient, path: page });

  await tap('Write a review');

  expect(await screen.findByText(/You can review this doctor after a completed visit/)).toBeOnTheScreen();
});
