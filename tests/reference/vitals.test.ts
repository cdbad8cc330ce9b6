import { addDays, daysBetween } from '@halewise/core/time/calendar';
import { findDrift, usualRange } from '@halewise/core/vitals/drift';
import { levelOf } from '@halewise/core/vitals/judge';
import { scoreNews2 } from '@halewise/core/vitals/news2';
import { valueErrors } from '@halewise/core/vitals/plausible';
import { describe, expect, test } from 'vitest';
import { referenceRows } from '../support/reference';

test.each(referenceRows('clinical/news2-cases.csv'))('NEWS2 case %# from $source scores $total', (row) => {
  const score = scoreNews2({
    resp: row.resp_rate,
    spo2: row.spo2,
    spo2Scale: row.spo2_scale,
    onOxygen: row.on_oxygen,
    systolic: row.systolic,
    pulse: row.pulse,
    alert: row.consciousness === 'alert',
    tempC: row.temp_c,
  });

  expect(score).toEqual({ total: row.total, band: row.band });
});

describe('the maternal data set', () => {
  const outcomes = referenceRows('clinical/maternal-health-risk.csv').flatMap((row) => {
    const person = { ageMonths: row.age_years * 12, isMaternal: true, thresholds: [] };
    return [
      { type: 'bp', unit: 'mmHg', value1: row.systolic, value2: row.diastolic },
      { type: 'glucose', unit: 'mmol/L', value1: row.glucose_mmol_l },
      { type: 'temp', unit: '°F', value1: row.temp_f },
      { type: 'hr', unit: 'bpm', value1: row.pulse },
    ].map((values) => ({ ...values, outcome: valueErrors(values) ?? levelOf(values, person) }));
  });

  test('is judged in full, but for its two pulses of 7', () => {
    const refusal = { value1: 7, outcome: { value1: 'A pulse must be between 20 and 300 bpm.' } };

    expect(outcomes.filter(({ outcome }) => !['none', 'warn', 'critical'].includes(outcome))).toMatchObject([
      refusal,
      refusal,
    ]);
  });

  test('raises an alert for all 276 lower pressures of 90 or more', () => {
    expect(outcomes.filter(({ value2, outcome }) => value2 >= 90 && outcome !== 'none')).toHaveLength(276);
  });
});

describe('on a real home series, drift', () => {
  const rows = referenceRows('clinical/home-bp-series.csv').map((row) => ({
    ...row,
    takenAt: row.taken_at_local,
    date: row.taken_at_local.slice(0, 10),
  }));
  const dates = [...new Set(rows.map(({ date }) => date))];
  const series = {
    bp: rows.map((row) => ({ ...row, type: 'bp', unit: 'mmHg', value1: row.systolic, value2: row.diastolic })),
    hr: rows.map((row) => ({ ...row, type: 'hr', unit: 'bpm', value1: row.pulse })),
  };
  const until = (readings, today) => readings.filter(({ date }) => date <= today);
  const share = (items, holds) => items.filter(holds).length / items.length;
  const withBaseline = dates.filter((today) => usualRange(until(series.bp, today), 'systolic', today));

  test.for(['bp', 'hr'])('in %s fires on at most 5% of days', async (type, { annotate }) => {
    const fired = share(withBaseline, (today) => findDrift(until(series[type], today), type, today));

    await annotate(`${(fired * 100).toFixed(1)}% of ${withBaseline.length} days`);
    expect(fired).toBeLessThanOrEqual(0.05);
  });

  test('shows a rise of 2 mmHg a day on day 12, from at least 90% of starts', async ({ annotate }) => {
    const starts = withBaseline.filter((start) => addDays(start, 11) <= dates.at(-1));
    const risingFrom = (start) =>
      series.bp.map((one) => ({ ...one, value1: one.value1 + 2 * Math.max(0, daysBetween(start, one.date) + 1) }));

    const shown = share(starts, (start) =>
      findDrift(until(risingFrom(start), addDays(start, 11)), 'bp', addDays(start, 11)),
    );

    await annotate(`${(shown * 100).toFixed(1)}% of ${starts.length} starts`);
    expect(shown).toBeGreaterThanOrEqual(0.9);
  });
});
