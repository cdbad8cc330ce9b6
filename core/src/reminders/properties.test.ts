import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { aMark, aReminder, at, keptVersionOf, logsOf } from '@/tests/support/reminders';
import { sharePlaces } from '../notices/places';
import { addDays, localDate } from '../time/calendar';
import { MINUTE_MS } from '../time/durations';
import { doseAlarms, ringsAt } from './alarms';
import { doseEvents, missedAt, roundsOf } from './doses';
import { firstVersion, nextVersion } from './revise';
import { doseInstant, slotKey } from './slots';

fc.configureGlobal({ seed: 20270104, numRuns: 150 });
afterEach(() => void vi.unstubAllEnvs());

/** A day shortly before each zone's clocks change. Santiago's change at midnight, and Lord Howe's by half an hour. */
const STARTS = [
  ['Europe/Berlin', '2027-03-26'],
  ['Europe/Berlin', '2027-10-29'],
  ['America/New_York', '2027-03-12'],
  ['America/Santiago', '2027-04-02'],
  ['America/Santiago', '2027-09-03'],
  ['Australia/Lord_Howe', '2027-10-01'],
  ['Asia/Kathmandu', '2027-12-30'],
  ['Pacific/Kiritimati', '2028-02-27'],
  ['Pacific/Pago_Pago', '2027-06-29'],
];

const start = fc.constantFrom(...STARTS);
const zone = start.map(([name]) => name);
const times = fc.subarray(['00:00', '00:30', '02:00', '02:30', '03:30', '08:00', '20:00', '23:30', '23:59'], {
  minLength: 1,
  maxLength: 6,
});
const choices = fc.record({
  times,
  dose: fc.constantFrom('5 mg', '10 mg'),
  days: fc.oneof(fc.constant([0, 1, 2, 3, 4, 5, 6]), fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 })),
  everyDays: fc.constantFrom(null, null, null, 2, 7, 84),
  active: fc.constantFrom(true, true, true, false),
  startsIn: fc.integer({ min: -5, max: 2 }),
  lasts: fc.option(fc.nat(40), { freq: 2 }),
});
const step = fc.record({ minutes: fc.nat(3000), flyTo: fc.option(zone, { freq: 2 }), choices });
const steps = fc.array(step, { minLength: 1, maxLength: 6 });

function scheduleOf({ startsIn, lasts, ...chosen }, date) {
  const startDate = addDays(date, startsIn);
  return aReminder({ ...chosen, startDate, endDate: lasts === null ? null : addDays(startDate, lasts) });
}

/** Makes a reminder and then waits, travels and edits it by turns. Answers with its doses around the last edit. */
function live([home, date], first, turns) {
  vi.stubEnv('TZ', home);
  let now = at(`${date}T12:00`);
  let logs = logsOf([firstVersion(scheduleOf(first, date), now)]);
  const doses = () => doseEvents(logs, addDays(date, -10), addDays(date, 20), now);
  let before;
  for (const turn of turns) {
    now = new Date(now.getTime() + turn.minutes * MINUTE_MS);
    vi.stubEnv('TZ', turn.flyTo ?? process.env.TZ);
    before = doses();
    const [current] = logs.reminders;
    const next = { ...nextVersion(current, scheduleOf(turn.choices, date), [], now), id: current.id };
    logs = logsOf([next], [], [...logs.versions, keptVersionOf(current)]);
  }
  return { before, after: doses() };
}

function alarmsAt([home, date], minutes, medicines) {
  vi.stubEnv('TZ', home);
  const made = at(`${date}T12:00`);
  const now = new Date(made.getTime() + minutes * MINUTE_MS);
  const logs = logsOf(medicines.map((chosen) => firstVersion(scheduleOf(chosen, date), made)));
  return { logs, now, ...doseAlarms(logs, now) };
}

const missedOf = (doses) => doses.filter(({ status }) => status === 'missed');
const medicines = fc.array(choices, { minLength: 1, maxLength: 10 });

test('a daily dose occurs exactly once a day, wherever it was marked and wherever it is read', () => {
  const property = fc.property(start, zone, times, fc.nat(12), ([home, date], away, chosen, taken) => {
    const days = [0, 1, 2, 3, 4].map((day) => addDays(date, day));
    const slots = days.flatMap((day) => chosen.map((time) => `${day}T${time}`));
    const reminder = aReminder({ times: chosen });
    vi.stubEnv('TZ', home);
    const marks = slots.slice(0, taken).map((slot) => aMark(reminder, slot));
    vi.stubEnv('TZ', away);

    expect(doseEvents(logsOf([reminder], marks), date, days[4], at(`${days[2]}T12:00`)).map(slotKey)).toEqual(slots);
  });
  fc.assert(property);
});

test('no dose occurs twice, whatever the edits and travel', () => {
  const property = fc.property(start, choices, steps, (...life) => {
    const slots = live(...life).after.map(slotKey);

    expect(slots).toEqual([...new Set(slots)]);
  });
  fc.assert(property);
});

test('an edit that changes nothing loses no dose and adds none', () => {
  const property = fc.property(start, choices, steps, (where, chosen, turns) => {
    const { before, after } = live(
      where,
      chosen,
      turns.map((turn) => ({ ...turn, choices: chosen })),
    );

    expect(after).toEqual(before);
  });
  fc.assert(property);
});

test('an edit never changes the past', () => {
  const property = fc.property(start, choices, steps, (...life) => {
    const { before, after } = live(...life);

    expect(missedOf(after)).toEqual(missedOf(before));
  });
  fc.assert(property);
});

test('nothing is missed at the moment that a reminder is made', () => {
  const property = fc.property(start, choices, fc.nat(5000), ([home, date], chosen, minutes) => {
    vi.stubEnv('TZ', home);
    const now = new Date(at(`${date}T12:00`).getTime() + minutes * MINUTE_MS);
    const logs = logsOf([firstVersion(scheduleOf(chosen, date), now)]);

    expect(missedOf(doseEvents(logs, addDays(date, -10), addDays(date, 10), now))).toEqual([]);
  });
  fc.assert(property);
});

test('each round of the coming days has exactly one alarm', () => {
  const property = fc.property(start, fc.nat(5000), medicines, (...situation) => {
    const { logs, now, repeating, single } = alarmsAt(...situation);
    const rounds = roundsOf(doseEvents(logs, localDate(now), addDays(localDate(now), 5), now));
    const alarmsFor = (round) => [
      ...repeating.filter(({ trigger }) => ringsAt(trigger, round)),
      ...single.filter((other) => slotKey(other) === slotKey(round)),
    ];

    expect(rounds.filter((round) => doseInstant(round) > now && alarmsFor(round).length !== 1)).toEqual([]);
  });
  fc.assert(property);
});

test('never more than 64 notifications are pending', () => {
  const once = (priority, moment) => ({ priority, trigger: { type: 'once', at: moment.toISOString() } });
  const property = fc.property(start, fc.nat(5000), medicines, (...situation) => {
    const { now, repeating, single, unmarked } = alarmsAt(...situation);
    const wanted = [
      ...repeating.map(({ trigger }) => ({ priority: 'reminder', trigger })),
      ...single.map((round) => once('reminder', doseInstant(round))),
      ...unmarked.map((round) => once('follow-up', missedAt(round))),
    ];

    const { kept, coverEndsAt } = sharePlaces(wanted, now);

    expect([...kept, ...coverEndsAt].length).toBeLessThanOrEqual(64);
  });
  fc.assert(property);
});
