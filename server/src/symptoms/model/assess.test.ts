import { describe, expect, test } from 'vitest';
import { finding, person, reporting, urgencyOf } from '@/tests/support/symptom-cases';
import { assess } from './assess';
import { rankConditions } from './rank';

const causesOf = (one) => assess(one).causes.map(({ name }) => name);

describe('the analysis', () => {
  test('names the symptoms that point to a cause, and no others', () => {
    expect(assess(reporting(['runny_nose', 'cough', 'heel_pain'])).causes[0].matches).toEqual(['Runny nose', 'Cough']);
  });

  test('is an emergency when a dangerous cause is plausible but not the likeliest', () => {
    const one = reporting(['red_leg', 'leg_swelling', 'leg_pain', 'slight_fever']);

    expect(rankConditions(one)[0].condition.care).toBe('doctor_today');
    expect(assess(one).urgency).toBe('emergency');
  });

  test('of chest pain names a dangerous cause first, however unlikely', () => {
    expect(assess(reporting(['chest_pain'])).causes[0].isDangerous).toBe(true);
  });

  test('of chest pain calls no harmless cause a good fit', () => {
    expect(assess(reporting(['chest_wall_pain'])).causes[1]).toMatchObject({ isDangerous: false, fit: 'possible' });
  });

  test.each(['pregnant', 'takes_blood_thinner', 'ibuprofen_allergy'])(
    'warns against ibuprofen when %s is true',
    (id) => {
      expect(assess(person([finding('band_headache', 4), finding(id, 4)])).advice).toContain('do not use ibuprofen');
    },
  );

  test('warns against a pharmacy medicine in pregnancy', () => {
    expect(assess(reporting(['worms_in_stool', 'anal_itch', 'pregnant'])).advice).toContain('In pregnancy, ask');
  });

  test('warns against paracetamol for a young baby', () => {
    expect(assess(reporting(['runny_nose'], { age: 0.1 })).advice).toContain('no medicine without asking');
  });

  test.each([
    ['belly_pain', 4, 'emergency'],
    ['belly_pain', 6000, 'see_doctor'],
    ['painful_periods', 4, 'see_doctor'],
    ['eye_pain', 24, 'emergency'],
    ['burn', 1, 'emergency'],
  ])('of severe %s for %d hours is %s', (id, hours, expected) => {
    expect(urgencyOf(person([finding(id, hours, 'severe')]))).toBe(expected);
  });

  test.each(['missed_period', 'pale_skin', 'lost_interest', 'stiff_neck', 'leg_swelling', 'weight_loss'])(
    'of %s alone is no emergency',
    (id) => {
      expect(urgencyOf(person([finding(id, 4)]))).not.toBe('emergency');
    },
  );

  test('of a limb that is suddenly cold and pale is an emergency at an age when its cause is rare', () => {
    expect(urgencyOf(person([finding('cold_limb', 1, 'mild')], { age: 12 }))).toBe('emergency');
  });

  test('of a runny nose with a cough names a cold first', () => {
    expect(causesOf(reporting(['runny_nose', 'cough']))[0]).toMatch(/^Common cold/);
  });

  test('sends a cough to a doctor once it has outlasted its usual course', () => {
    expect(assess(person([finding('cough', 1000, 'mild')])).urgency).toBe('see_doctor');
  });

  test.each([
    [30, 'self_care'],
    [70, 'see_doctor'],
  ])('of flu at %d is %s', (age, expected) => {
    expect(assess(reporting(['fever', 'body_aches', 'dry_cough'], { age })).urgency).toBe(expected);
  });

  test.each([
    [['lower_right_belly_pain', 'diarrhoea', 'nausea', 'poor_appetite'], 25, /^Appendicitis/],
    [['lower_right_belly_pain', 'watery_diarrhoea', 'vomiting', 'fever'], 10, /^Appendicitis/],
    [['fever', 'wet_cough', 'breathless_on_effort', 'tiredness'], 72, /^Pneumonia/],
    [['fever', 'cough', 'blue_lips'], 2, /^Pneumonia/],
    [['fever', 'headache', 'rash', 'tick_bite'], 35, /^Tick-borne/],
    [['fever', 'chills', 'weak_immune_system'], 55, /neutropenic/],
    [['contractions', 'back_pain'], 28, /^Labour/],
    [['green_vomit', 'swollen_belly'], 0.5, /volvulus/],
  ])('of %j at %d is an emergency that names %s', (ids, age, name) => {
    expect(assess(reporting(ids, { age }))).toMatchObject({
      urgency: 'emergency',
      causes: expect.arrayContaining([expect.objectContaining({ name: expect.stringMatching(name) })]),
    });
  });

  test("of a bull's-eye rash with fever after a tick bite is a doctor's visit", () => {
    expect(urgencyOf(reporting(['bullseye_rash', 'fever', 'headache', 'tick_bite']))).toBe('see_doctor');
  });

  test('of severe pain in the side with a fever is an emergency', () => {
    expect(urgencyOf(person([finding('flank_pain', 12, 'severe'), finding('fever', 12)]))).toBe('emergency');
  });

  test('takes shaking with a kidney infection for violent shivering', () => {
    expect(urgencyOf(reporting(['flank_pain', 'fever', 'tremor']))).toBe('emergency');
  });

  test.each([
    ['severe', 'emergency'],
    ['mild', 'self_care'],
  ])('of a %s headache with a newly stiff neck and no fever is %s', (severity, expected) => {
    expect(urgencyOf(person([finding('headache', 24, severity), finding('stiff_neck', 24, 'mild')]))).toBe(expected);
  });

  test.each([
    ['itching_all_over', 'see_doctor'],
    ['itching', 'self_care'],
  ])('of a sting with %s is %s', (id, expected) => {
    expect(urgencyOf(person([finding('insect_bite', 4, 'mild'), finding(id, 4, 'mild')]))).toBe(expected);
  });

  test("of a toddler's abrupt, severe cough with a wheeze is an emergency", () => {
    expect(urgencyOf(person([finding('cough', 0.5, 'severe'), finding('wheeze', 0.5)], { age: 2 }))).toBe('emergency');
  });

  test('of headache and dizziness after breathing fumes names carbon monoxide', () => {
    expect(causesOf(reporting(['smoke_inhalation', 'headache', 'dizziness']))).toContain('Carbon monoxide poisoning');
  });

  test('sends a wrist that swelled after a fall to be examined', () => {
    expect(urgencyOf(reporting(['wrist_pain', 'joint_swelling', 'injury']))).toBe('see_doctor');
  });

  test('sends an injured wrist to be examined though its pain is not mentioned', () => {
    expect(urgencyOf(reporting(['wrist_injury', 'joint_swelling', 'bruise']))).toBe('see_doctor');
  });

  test('does not blame the monthly cycle just after a birth', () => {
    expect(causesOf(reporting(['low_mood', 'irritability', 'recent_birth']))).not.toContain('Premenstrual syndrome');
  });

  test.each([
    ['blocked_nose', 'self_care'],
    ['sore_throat', 'see_doctor'],
  ])('of a severe %s is %s', (id, expected) => {
    expect(urgencyOf(person([finding(id, 48, 'severe'), finding('sneezing')]))).toBe(expected);
  });

  test.each([
    [['travel_sickness', 'dizziness'], 9],
    [['leg_pain', 'poor_sleep'], 7],
    [['morning_sickness', 'tiredness'], 30],
    [['one_sided_headache', 'nausea', 'migraine'], 30],
  ])('of %j at %d is self-care on the first day', (ids, age) => {
    const findings = ids.map((id) => finding(id, 12));

    expect(urgencyOf(person(findings, { age }))).toBe('self_care');
  });

  test('advises care today when a cause that can usually wait is severe', () => {
    expect(assess(person([finding('sciatic_pain', 200, 'severe')])).advice).toContain('should not wait');
  });

  test('counts a plain no for more than silence', () => {
    const denying = reporting(['sore_throat', 'fever'], { denied: ['cough', 'nose_trouble', 'body_aches'] });

    expect(causesOf(denying)[0]).toMatch(/^Strep throat/);
  });

  test('offers a man no cause that only women have', () => {
    expect(causesOf(reporting(['lower_belly_pain', 'vomiting'], { sex: 'male' })).join()).not.toMatch(/ovar|ectopic/i);
  });

  test.each([
    [['changing_mole'], 50, 'dermatology'],
    [['ear_pain', 'fever'], 3, 'paediatrics'],
    [['painful_urination', 'pregnant'], 30, 'obstetrics'],
  ])('of %j at %d points to %s', (ids, age, specialty) => {
    expect(assess(reporting(ids, { age })).specialty).toBe(specialty);
  });
});
