import { describe, expect, test } from 'vitest';
import { analysis } from './check';
import { redFlagsIn, resultOf } from './red-flags';

const has = (...ids) => ids.map((id) => ({ id, implies: [] }));
const hasHad = (durationHours, ids) => ids.map((id) => ({ id, implies: [], durationHours }));
const namesOf = (flags) => flags.map(({ name }) => name);
const analysed = (urgency) => analysis.parse({ causes: [{ name: 'A cause' }], urgency, advice: 'Its own advice.' });

const MATERNAL = 'A danger sign in or after pregnancy';
const NEWBORN = 'A danger sign in a young baby';
const BELLY = 'Signs of appendicitis or another emergency in the belly';
const PNEUMONIA = 'Signs of pneumonia in an older person';

test.each([
  [['chest_pain'], 'Chest pain'],
  [['breathing_difficulty'], 'Difficulty breathing'],
  [['fainting'], 'Fainting'],
  [['face_droop'], 'Signs of a stroke'],
  [['seizure'], 'A seizure'],
  [['confusion'], 'Confusion or unusual drowsiness'],
  [['vomiting_blood'], 'Severe bleeding'],
  [['hives', 'wheeze'], 'Signs of a severe allergic reaction'],
  [['fever', 'stiff_neck'], 'Signs of meningitis'],
  [['fever', 'mottled_skin'], 'Signs of sepsis'],
  [['unresponsive'], 'Not waking, or not breathing'],
  [['low_sugar', 'confusion'], 'Signs of dangerously low blood sugar'],
  [['heat_exposure', 'confusion'], 'Signs of heatstroke'],
  [['heat_exposure', 'confusion', 'fever'], 'Signs of heatstroke'],
  [['lower_right_belly_pain', 'rigid_belly'], BELLY],
  [['chills', 'weak_immune_system'], 'Signs of sepsis'],
  [['fumes', 'headache'], 'Poisoning'],
  [['sore_throat', 'lockjaw'], 'Signs that the throat may close'],
  [['fever', 'hot_joint'], 'Signs of a deep infection in a joint or limb'],
  [['little_urine', 'dehydration'], 'Signs of serious dehydration'],
  [['pregnant', 'bleeding'], MATERNAL],
  [['pregnant', 'shoulder_tip_pain'], MATERNAL],
  [['self_harm'], 'Thoughts of harm'],
  [['head_injury', 'takes_blood_thinner'], 'A serious injury'],
  [['pregnant', 'vaginal_bleeding'], MATERNAL],
  [['pregnant', 'high_pressure_reading', 'headache'], MATERNAL],
  [['pregnant_in_last_year', 'fever'], MATERNAL],
  [['contractions'], 'Signs of labour'],
  [['fewer_movements'], MATERNAL],
  [['lower_right_belly_pain', 'diarrhoea', 'vomiting'], BELLY],
  [['fever', 'headache', 'widespread_rash', 'tick_bite'], 'Signs of a tick-borne spotted fever'],
])('%j in an adult is an emergency: %s', (ids, name) => {
  expect(redFlagsIn(has(...ids), 30)[0]).toMatchObject({ name, urgency: 'emergency' });
});

describe.each([
  [['indigestion', 'sweating'], 40, 'Signs of a heart attack'],
  [['jaw_pain', 'nausea'], 50, 'Signs of a heart attack'],
  [['unsteady'], 50, 'Signs of a stroke'],
  [['face_numbness', 'hand_numbness'], 30, 'Signs of a stroke'],
  [['hives', 'vomiting'], 6, 'Signs of a severe allergic reaction'],
  [['blood_in_stool', 'dizziness'], 30, 'Severe bleeding'],
  [['recent_surgery', 'breathless_on_effort'], 30, 'Signs of a blood clot in the lung'],
  [['back_pain', 'leg_weakness'], 30, 'Signs of pressure on the spinal nerves'],
  [['high_sugar', 'vomiting'], 30, 'Signs of a diabetic emergency'],
  [['testicle_pain'], 14, 'Signs of a twisted testicle'],
  [['eye_pain', 'vision_change'], 30, 'Signs of a threat to sight'],
  [['groin_lump', 'vomiting'], 60, BELLY],
])('%j at %d', (ids, age, name) => {
  test(`raises "${name}" when it began hours ago`, () => {
    expect(namesOf(redFlagsIn(hasHad(4, ids), age))).toEqual([name]);
  });

  test('raises no flag when it has lasted months', () => {
    expect(redFlagsIn(hasHad(2000, ids), age)).toEqual([]);
  });
});

test.each([
  [4, ['Signs of a stroke']],
  [2000, []],
])('dizziness for %i hours at 60, with a yes to being unsteady, raises %j', (hours, names) => {
  expect(namesOf(redFlagsIn([...hasHad(hours, ['dizziness']), ...has('unsteady')], 60))).toEqual(names);
});

test.each(['fever', 'stiff_neck', 'hives', 'wheeze', 'vaginal_bleeding'])(
  '%s alone raises no flag in an adult',
  (id) => {
    expect(redFlagsIn(has(id), 30)).toEqual([]);
  },
);

test('a kind of a red-flag symptom raises its flag', () => {
  expect(namesOf(redFlagsIn([{ id: 'tight_chest', implies: ['chest_pain'] }], 30))).toEqual(['Chest pain']);
});

test.each([
  ['mild', 4, []],
  ['severe', 4, [MATERNAL]],
  ['mild', 24, [MATERNAL]],
])('a %s headache for %d hours in pregnancy raises %j', (severity, durationHours, names) => {
  const headache = { id: 'headache', implies: [], severity, durationHours };

  expect(namesOf(redFlagsIn([...has('pregnant'), headache], 30))).toEqual(names);
});

test.each([
  ['headache', 0.5, 30, ['Signs of a stroke']],
  ['headache', 4, 30, []],
  ['indigestion', 0.5, 50, ['Signs of a heart attack']],
  ['indigestion', 0.5, 49, []],
  ['back_pain', 0.5, 60, ['Signs of a leak in the main artery']],
  ['back_pain', 0.5, 59, []],
])('severe %s for %d hours at %d raises %j', (id, durationHours, age, names) => {
  expect(namesOf(redFlagsIn([{ id, implies: [], severity: 'severe', durationHours }], age))).toEqual(names);
});

test.each([
  ['fever', 0.24, NEWBORN],
  ['fever', 0.25, 'A warning sign in a baby'],
  ['fever', 0.5, undefined],
  ['poor_feeding', 0.05, NEWBORN],
  ['jaundice', 0.002, NEWBORN],
  ['jaundice', 0.01, undefined],
])('%s at %d years raises %s', (id, age, name) => {
  expect(redFlagsIn(has(id), age)[0]?.name).toBe(name);
});

test.each([
  ['severe', [BELLY]],
  ['moderate', []],
])('%s belly pain with fever and diarrhoea raises %j', (severity, names) => {
  const pain = { id: 'belly_pain', implies: [], severity };

  expect(namesOf(redFlagsIn([...has('fever', 'diarrhoea'), pain], 30))).toEqual(names);
});

test.each([
  [['fever', 'breathless_on_effort'], 65, [PNEUMONIA]],
  [['fever', 'breathless_on_effort'], 64, []],
  [['fever', 'cough', 'unsteady'], 80, [PNEUMONIA]],
  [['fever', 'cough'], 80, []],
])('%j at %d raises %j', (ids, age, names) => {
  expect(namesOf(redFlagsIn(has(...ids), age))).toEqual(names);
});

describe('the result', () => {
  const chestPain = redFlagsIn(has('chest_pain'), 30);
  const dizzyInPregnancy = redFlagsIn(has('pregnant', 'dizziness'), 30);

  test('of a red flag takes the place of reassuring advice', () => {
    expect(resultOf(analysed('self_care'), chestPain)).toMatchObject({
      urgency: 'emergency',
      advice: expect.stringContaining('ambulance'),
    });
  });

  test('of dizziness alone in pregnancy is a call today', () => {
    expect(resultOf(analysed('self_care'), dizzyInPregnancy)).toMatchObject({ urgency: 'see_doctor', isSameDay: true });
  });

  test('is not lowered by a lesser flag', () => {
    expect(resultOf(analysed('emergency'), dizzyInPregnancy).urgency).toBe('emergency');
  });

  test('is missing with neither an analysis nor a flag', () => {
    expect(resultOf(null, [])).toBeNull();
  });
});
