import { describe, expect, test } from 'vitest';
import { birthOfCheck, birthsOf, checksRestingOn, recentBirth } from './births';
import { signGroupsFor } from './danger-signs';
import { isMaternalOn, maternalPeriods, maternityStatus } from './maternity';

const active = { id: 'p', lmpDate: '2026-04-01', dueDate: '2027-01-06', status: 'active' };
const delivered = { ...active, status: 'delivered', deliveryDate: '2027-01-01' };
const ended = { ...active, status: 'ended', endedOn: '2027-01-01' };
const baby = { id: 'b', birthDate: '2027-01-01', ownerGaveBirth: true };
const records = (some) => ({ pregnancies: [], babies: [], feedings: [], ...some });

describe.each([
  ['a birth', { pregnancies: [delivered] }],
  ['a loss', { pregnancies: [ended] }],
  ['a birth entered alone', { babies: [baby] }],
])('the maternal limits around %s', (_, some) => {
  test.each([
    ['2026-03-01', false],
    ['2026-12-01', true],
    ['2027-02-12', true],
    ['2027-02-13', false],
  ])('on %s apply: %s', (date, applies) => {
    expect(isMaternalOn(maternalPeriods(records(some)), date)).toBe(applies);
  });
});

test('the maternal limits do not apply to a parent who did not give birth', () => {
  expect(maternalPeriods(records({ babies: [{ ...baby, ownerGaveBirth: false }] }))).toEqual([]);
});

test.each([
  ['2028-01-01', true],
  ['2028-01-02', false],
])('on %s a birth of 1 January 2027 is in the last year: %s', (today, isRecent) => {
  expect(maternityStatus(records({ babies: [baby] }), today).gaveBirthInLastYear).toBe(isRecent);
});

describe('she is breastfeeding', () => {
  const fed = (date, feeding) => ({ date, editedAt: date, feeding });

  test.each([
    ['when she last said so', [fed('2027-01-03', 'mixed'), fed('2027-01-10', undefined)], '2027-06-01', true],
    [
      'not once she has stopped',
      [fed('2027-05-01', 'no_breast_milk'), fed('2027-01-03', 'breast')],
      '2027-06-01',
      false,
    ],
    ['not by an answer over two years old', [fed('2027-01-03', 'breast')], '2029-01-04', false],
    ['not by an answer about an earlier baby', [fed('2025-08-01', 'breast')], '2027-01-05', false],
  ])('%s', (_, feedings, today, isBreastfeeding) => {
    expect(maternityStatus(records({ babies: [baby], feedings }), today)).toMatchObject({ isBreastfeeding });
  });
});

test('twins added without a pregnancy, either side of midnight, are one birth', () => {
  const twin = { ...baby, id: 'twin', birthDate: '2027-01-02' };

  expect(birthsOf(records({ babies: [baby, twin] }))).toMatchObject([{ date: '2027-01-01', babies: [baby, twin] }]);
});

test('a check without a pregnancy belongs to the birth before it', () => {
  const births = birthsOf(records({ babies: [{ ...baby, id: 'elder', birthDate: '2025-01-01' }, baby] }));

  expect(birthOfCheck(births, { date: '2025-02-10' }).id).toBe('elder');
});

test.each([
  ['the only record of the birth', { babies: [baby] }, 1],
  ['a twin', { babies: [baby, { ...baby, id: 'twin' }] }, 0],
  ['born of a recorded pregnancy', { pregnancies: [delivered], babies: [baby] }, 0],
])('the checks that rest on a baby who is %s', (_, some, count) => {
  expect(checksRestingOn(baby.id, birthsOf(records(some)), [{ date: '2027-01-03' }])).toHaveLength(count);
});

test('a birth whose baby’s record is kept quiet brings no card or reminder', () => {
  expect(recentBirth(birthsOf(records({ babies: [{ ...baby, isQuiet: true }] })), '2027-01-07')).toBeUndefined();
});

test.each([
  ['in pregnancy', { pregnancies: [active] }, false, ['pregnant', 'after', 'baby']],
  ['after a birth', { babies: [baby] }, true, ['after', 'baby', 'pregnant']],
  ['after a loss', { pregnancies: [ended] }, false, ['after']],
])('the danger signs offered %s', (_, some, hasBaby, groups) => {
  expect(signGroupsFor(maternityStatus(records(some), '2027-01-05'), hasBaby)).toEqual(groups);
});
