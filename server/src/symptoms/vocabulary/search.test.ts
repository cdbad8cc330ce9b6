import { expect, test } from 'vitest';
import { findSymptoms } from './search';
import { vocabulary } from './vocabulary';

const firstFor = (q) => findSymptoms({ q })[0]?.id;

test.each([
  ['tummy ache', 'belly_pain'],
  ['dysuria', 'painful_urination'],
  ['it burns when I pee', 'painful_urination'],
  ['  PAIN in my Chest!! ', 'chest_pain'],
  ['pain in the right lower abdomen', 'lower_right_belly_pain'],
  ['headaches', 'headache'],
  ['hemoptysis', 'coughing_blood'],
  ['feaver', 'fever'],
  ['brething difficulty', 'breathing_difficulty'],
  ['sore thr', 'sore_throat'],
  ['can’t sleep', 'poor_sleep'],
  ['temperature of 39.5', 'high_fever'],
  ['temperature of 38.2', 'fever'],
  ['fever but no cough', 'fever'],
  ['non-bloody diarrhea', 'diarrhoea'],
  ['no appetite', 'poor_appetite'],
  ['feeling faint', 'dizziness'],
  ['fainted', 'fainting'],
  ['hives', 'hives'],
  ['thinking about suicide', 'self_harm'],
])('"%s" finds %s first', (q, id) => {
  expect(firstFor(q)).toBe(id);
});

test.each(['no cough', 'denies chest pain', 'black toenail polish', 'qqqq', '%_\\', '🙂'])(
  '"%s" finds no red flag or denied symptom',
  (q) => {
    expect(['cough', 'chest_pain', 'black_stool']).not.toContain(firstFor(q));
  },
);

test('every name of a symptom finds that symptom first', () => {
  const lost = [...vocabulary().values()].flatMap(({ id, name, also }) =>
    [name, ...also].filter((q) => firstFor(q) !== id),
  );

  expect(lost).toEqual([]);
});

test('a specific symptom implies each more general one', () => {
  expect(findSymptoms({ q: 'green phlegm' })[0].implies).toEqual(['wet_cough', 'cough']);
});

test('an area lists only its own symptoms', () => {
  expect(new Set(findSymptoms({ area: 'eyes' }).map(({ area }) => area))).toEqual(new Set(['eyes']));
});
