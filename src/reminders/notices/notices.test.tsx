import { act, screen } from '@testing-library/react-native';
import { goTo, setOnline, tap, type } from '@/tests/support/phone';
import { aReminder, at } from '@/tests/support/reminders';
import { leaveUntil, openWith } from '@/tests/support/reminders-phone';

const [aspirin, bisoprolol] = [aReminder({ drugName: 'Aspirin' }), aReminder({ drugName: 'Bisoprolol' })];
const titled = (notices, pattern) => notices.filter(({ title }) => pattern.test(title));
const press = ({ device }, notice, button?) => act(async () => device.notifications.open(notice, button));

async function countStock({ id }, amount) {
  await goTo(`/reminders/${id}`);
  await tap(/^Count your stock/);
  await type('How many you have now', amount);
  await tap('Save count');
  await screen.findByText(`${amount} left`);
}

describe('two medicines due at 08:00', () => {
  test('share one notification', async () => {
    const app = await openWith([aspirin, bisoprolol]);

    expect(await leaveUntil(app, '2027-01-04T08:00')).toMatchObject([
      { body: 'Check what is still due: Aspirin, Bisoprolol.' },
    ]);
  });

  test('with one marked offline, have a notice at 09:00 that names only the other', async () => {
    const app = await openWith([aspirin, bisoprolol], { time: '2027-01-04T08:05' });
    await setOnline(app.device, false);

    await tap(/^Mark taken: Aspirin/);

    expect(await leaveUntil(app, '2027-01-04T09:00')).toMatchObject([
      { body: expect.stringContaining('Not marked: Bisoprolol.') },
    ]);
  });

  test('with both marked, have no notice at 09:00', async () => {
    const app = await openWith([aspirin, bisoprolol], { time: '2027-01-04T08:05' });

    await tap(/^Take all/);

    expect(await leaveUntil(app, '2027-01-04T09:00')).toEqual([]);
  });
});

test('doses at 08:00 and 20:00 give a missed notice at 09:00 and a reminder at 20:00, with the app unopened', async () => {
  const app = await openWith([aReminder({ times: ['08:00', '20:00'] })], { time: '2027-01-04T08:05' });

  expect(await leaveUntil(app, '2027-01-04T20:00')).toMatchObject([
    { shownAt: at('2027-01-04T09:00').toISOString(), title: expect.stringContaining('not marked') },
    { shownAt: at('2027-01-04T20:00').toISOString(), title: expect.stringContaining('medicines') },
  ]);
});

describe.each([
  ['without an end', null],
  ['with a last day', '2027-06-01'],
])('8 medicines %s, 14 doses a day at 4 times, and the app unopened', (_, endDate) => {
  const [morning, noon, evening, night] = ['08:00', '12:00', '18:00', '22:00'];
  const eight = [
    [morning, noon, evening, night],
    [morning, noon, evening],
    [morning, night],
    [morning],
    [morning],
    [noon],
    [evening],
    [night],
  ].map((times, place) => aReminder({ drugName: `Medicine ${place}`, times, endDate }));

  test('fill no more than 64 places', async () => {
    const { device } = await openWith(eight);

    expect(device.notifications.pending.get().length).toBeLessThanOrEqual(64);
  });

  test('have all their reminders through day 14', async () => {
    const app = await openWith(eight);

    expect(titled(await leaveUntil(app, '2027-01-17T23:59'), /medicines$/)).toHaveLength(56);
  });

  test('end their single notices with one that says to open the app', async () => {
    const app = await openWith(eight);

    const shown = await leaveUntil(app, '2027-03-01T00:00');

    expect(shown.findLast(({ trigger }) => trigger.type === 'once').title).toBe('Open Halewise to keep your reminders');
  });
});

describe('the buttons of a notification', () => {
  test('Taken marks all that are due together', async () => {
    const app = await openWith([aspirin, bisoprolol], { path: '/home' });
    const [notice] = await leaveUntil(app, '2027-01-04T08:02');

    await press(app, notice, 'taken');

    expect(await screen.findByText('2 taken · 0 skipped · 0 missed')).toBeOnTheScreen();
  });

  test("Taken on yesterday's notification marks nothing, and says so", async () => {
    const app = await openWith([aspirin]);
    const [yesterdays] = await leaveUntil(app, '2027-01-05T08:02');

    await press(app, yesterdays, 'taken');

    expect(await screen.findByText(/^That reminder was for another day/)).toBeOnTheScreen();
    expect(screen.getByText('0 taken · 0 skipped · 1 missed')).toBeOnTheScreen();
  });

  test('Taken leaves a skipped dose skipped', async () => {
    const app = await openWith([aspirin]);
    await tap(/^Skip/);
    const [notice] = await leaveUntil(app, '2027-01-04T08:02');

    await press(app, notice, 'taken');

    expect(await screen.findByText('Nothing is left to mark for that time.')).toBeOnTheScreen();
  });

  test('Snooze rings again ten minutes later', async () => {
    const app = await openWith([aspirin]);
    const [notice] = await leaveUntil(app, '2027-01-04T08:02');

    await press(app, notice, 'snooze');

    expect(await leaveUntil(app, '2027-01-04T08:11')).toEqual([]);
    expect(await leaveUntil(app, '2027-01-04T08:13')).toMatchObject([{ body: 'Aspirin 500 mg' }]);
  });

  test('a snooze is withdrawn when its dose is marked', async () => {
    const app = await openWith([aspirin]);
    const [notice] = await leaveUntil(app, '2027-01-04T08:02');
    await press(app, notice, 'snooze');

    await tap(/^Mark taken/);

    expect(await leaveUntil(app, '2027-01-04T08:13')).toEqual([]);
  });
});

test('a tap on a notification leads to the doses, whatever the tab last showed', async () => {
  const app = await openWith([aspirin]);
  await tap('My medicines');
  const [notice] = await leaveUntil(app, '2027-01-04T08:02');

  await press(app, notice);

  expect(await screen.findByRole('button', { name: /^Mark taken: Aspirin/ })).toBeOnTheScreen();
});

test('stock that runs low gives one refill notice, however many more doses are taken', async () => {
  const app = await openWith([aspirin]);
  await countStock(aspirin, '8');
  await goTo('/medicines');
  await tap(/^Mark taken/);
  const shown = await leaveUntil(app, '2027-01-05T08:00');

  await press(app, shown.at(-1), 'taken');

  expect(titled(await leaveUntil(app, '2027-01-09T12:00'), /running low/)).toMatchObject([
    { body: 'About 7 days left. Ask for a refill.' },
  ]);
});

test('with health details hidden, no dose, missed or refill notice speaks of a medicine', async () => {
  const app = await openWith([aspirin]);
  await countStock(aspirin, '2');
  await goTo('/settings/notifications');

  await tap('Hide health details');

  const texts = (await leaveUntil(app, '2027-01-04T12:00')).map(({ title, body }) => `${title} ${body}`);
  expect(texts).toEqual(Array(3).fill(expect.not.stringMatching(/aspirin|medicine|dose|refill/i)));
});
