import { expect, test } from 'vitest';
import { findSymptoms } from './search';
import { vocabulary } from './vocabulary';

const firstFor = (q, person = {}) => findSymptoms({ q, ...person })[0]?.id;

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
  ['wanting to hurt myself', 'self_harm'],
  ["I don't want to be here anymore", 'self_harm'],
  ['he is having a heart attack', 'crushing_chest_pain'],
  ['history of heart attack', 'heart_disease'],
  ["a rash that doesn't fade", 'non_blanching_rash'],
  ['bumped her head', 'head_injury'],
  ['numb between the legs', 'saddle_numbness'],
  ["can't put weight on it", 'cannot_bear_weight'],
  ["can't put any weight on my knee", 'cannot_bear_weight'],
  ['put on weight', 'weight_gain'],
  ['hurt my wrist in a fall', 'wrist_injury'],
  ['my wrist hurts', 'wrist_pain'],
  ['scaly patches', 'scaly_plaques'],
  ['very sleepy', 'drowsiness'],
  ['barely passing urine', 'little_urine'],
  ['he is not breathing properly', 'stopped_breathing'],
  ['not breathing and turning blue', 'stopped_breathing'],
  ['I have no energy', 'tiredness'],
  ['fever for 40 hours', 'fever'],
  ['fever of 103°F', 'high_fever'],
  ['temperature 37,6', 'slight_fever'],
  ['temp 35', 'low_temperature'],
  ['heart rate 130', 'fast_heartbeat'],
  ['pulse of 42', 'slow_heartbeat'],
  ['blood sugar 400', 'high_sugar'],
  ['glucose is 18 mmol', 'high_sugar'],
  ['sugar 2,8', 'low_sugar'],
  ['sugar 28 mg/dL', 'low_sugar'],
  ['glucose 35 mmol/L', 'high_sugar'],
  ['high blood sugar for 5 years', 'high_sugar'],
  ['low blood sugar 5 times', 'low_sugar'],
  ['BP 135/100', 'high_pressure_reading'],
  ['blood pressure 80/50', 'low_pressure_reading'],
  ['BP 190/110', 'high_pressure_reading'],
  ['SpO2 88%', 'low_oxygen'],
  ['tired and short of breath', 'breathing_difficulty'],
  ['nausea, headache, slurred speech', 'speech_trouble'],
])('"%s" finds %s first', (q, id) => {
  expect(firstFor(q)).toBe(id);
});

test.each(['no cough', 'denies chest pain', 'black toenail polish', 'qqqq', '%_\\', '🙂'])(
  '"%s" finds no red flag or denied symptom',
  (q) => {
    expect(['cough', 'chest_pain', 'black_stool']).not.toContain(firstFor(q));
  },
);

test.each([
  'I have no fever',
  "I don't have a cough",
  'negative for fever',
  'no shortness of breath',
  'no blood in the urine',
  'temperature of 36.8',
  'oxygen 98',
  'high blood pressure 125/80',
])('"%s" finds nothing', (q) => {
  expect(findSymptoms({ q })).toEqual([]);
});

test.each([
  ['genital itching', 30, 'male', 'genital_itch'],
  ['breast lump', 60, 'male', 'breast_lump'],
  ['vaginal bleeding', 30, 'male', 'vaginal_bleeding'],
  ['baby not moving', 30, 'female', 'fewer_movements'],
  ['baby not moving', 0.2, 'female', 'floppy_baby'],
  ['crying all the time', 30, 'female', 'low_mood'],
  ['crying all the time', 0.2, 'female', 'crying_bouts'],
])('"%s" at %d, %s, finds %s first', (q, age, sex, id) => {
  expect(firstFor(q, { age, sex })).toBe(id);
});

test('a pain in one place brings no pain from another', () => {
  expect(findSymptoms({ q: 'tummy ache' }).map(({ id }) => id)).not.toContain('body_aches');
});

test('a man is offered no symptom of women that he did not name', () => {
  expect(findSymptoms({ q: 'genital itching', sex: 'male' }).map(({ area }) => area)).not.toContain('women');
});

test('every name of a symptom finds that symptom first, for someone who can have it', () => {
  const lost = [...vocabulary().values()].flatMap(({ id, name, also, sex, ages: [, oldest] = [0, Infinity] }) =>
    [name, ...also].filter((q) => firstFor(q, { sex, age: Math.min(oldest, 50) }) !== id),
  );

  expect(lost).toEqual([]);
});

test('a specific symptom implies each more general one', () => {
  expect(findSymptoms({ q: 'green phlegm' })[0].implies).toEqual(['wet_cough', 'cough']);
});

test('an area lists only its own symptoms', () => {
  expect(new Set(findSymptoms({ area: 'eyes' }).map(({ area }) => area))).toEqual(new Set(['eyes']));
});
