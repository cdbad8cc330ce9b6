import { scoreGrowth } from '@halewise/core/baby/growth';
import { scoreStanding } from '@halewise/core/baby/growth-notices';
import { describe, expect, test } from 'vitest';
import { referenceRows } from '../support/reference';

const COLUMNS = {
  weightForAge: 'weight_for_age',
  lengthForAge: 'length_for_age',
  headForAge: 'head_for_age',
  weightForLength: 'weight_for_length',
};

// WHO adds this to a standing height from nine months, to make it a lying length.
const lyingLength = ({ length_cm, position, age_days }) =>
  position === 'standing' && age_days >= 274 ? length_cm + 0.7 : length_cm;

const cases = referenceRows('clinical/growth-cases.csv')
  .filter((row) => row.age_days <= 730)
  .map((row) => ({
    ...row,
    ours: scoreGrowth({
      sex: row.sex,
      ageDays: row.age_days,
      weightKg: row.weight_kg,
      lengthCm: lyingLength(row),
      headCm: row.head_cm,
    }),
  }));

describe.each(Object.entries(COLUMNS))('%s in the scored cases', (indicator, column) => {
  const scored = cases.filter((row) => row[`z_${column}`] !== null);

  test('is within 0.05 of WHO’s score', () => {
    const worst = Math.max(...scored.map((row) => Math.abs(row.ours[indicator] - row[`z_${column}`])));
    console.log(`${indicator}: ${scored.length} cases, largest difference ${worst.toFixed(2)}`);

    expect(scored.length).toBeGreaterThan(30);
    expect(worst).toBeLessThanOrEqual(0.05);
  });

  test('has a score exactly where WHO has one', () => {
    expect(cases.filter((row) => row.ours[indicator] !== null).map(({ id }) => id)).toEqual(scored.map(({ id }) => id));
  });

  test('is implausible exactly where WHO flags it', () => {
    const implausible = scored.filter((row) => scoreStanding(indicator, row.ours[indicator]) === 'implausible');

    expect(implausible).toEqual(scored.filter((row) => row[`flag_${column}`] === 1));
  });
});

test.each([
  ['weightForAge', 'who-weight-for-age.csv', 'weightKg'],
  ['lengthForAge', 'who-length-height-for-age.csv', 'lengthCm'],
  ['headForAge', 'who-head-for-age.csv', 'headCm'],
  ['weightForLength', 'who-weight-for-length.csv', 'weightKg'],
])('%s from our short table is within 0.04 of every row of the full one', (indicator, file, field) => {
  const rows = referenceRows(`clinical/${file}`).filter(({ age_days = 0 }) => age_days <= 730);

  const differences = rows.flatMap(({ sex, age_days = 0, length_cm, l, m, s }) =>
    [-3, -2, 0, 2, 3].map((z) => {
      const onTheLine = { sex, ageDays: age_days, lengthCm: length_cm, [field]: m * (1 + l * s * z) ** (1 / l) };
      return Number(Math.abs(scoreGrowth(onTheLine)[indicator] - z).toFixed(2));
    }),
  );

  expect(rows.length).toBeGreaterThan(1000);
  expect(Math.max(...differences)).toBeLessThanOrEqual(0.04);
});
