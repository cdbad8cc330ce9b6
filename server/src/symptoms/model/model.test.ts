import { urgency } from '@halewise/core/symptoms/check';
import { RED_FLAGS } from '@halewise/core/symptoms/red-flag-rules';
import { redFlagsIn, resultOf } from '@halewise/core/symptoms/red-flags';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { termOf, vocabulary } from '../vocabulary/vocabulary';
import { assess } from './assess';
import { conditions } from './conditions';
import { bestQuestion } from './questions';

const SEEDED = { seed: 11, numRuns: 400 };

const finding = (id, durationHours = 48, severity = 'moderate') => ({
  id,
  implies: termOf(id).implies,
  durationHours,
  severity,
});
const person = (findings, details = {}) => ({ age: 30, sex: 'female', findings, denied: [], unsure: [], ...details });
const reporting = (ids, details?) =>
  person(
    ids.map((id) => finding(id)),
    details,
  );
const urgencyOf = (one) => resultOf(assess(one), redFlagsIn(one.findings, one.age)).urgency;
const causesOf = (one) => assess(one).causes.map(({ name }) => name);

describe('for anyone', () => {
  const findingAmong = (ids) =>
    fc
      .tuple(
        fc.constantFrom(...ids),
        fc.constantFrom(1, 12, 48, 200, 2000),
        fc.constantFrom('mild', 'mild', 'moderate'),
      )
      .map((parts) => finding(...parts));
  // Symptoms of one illness leave several causes in play, which unrelated ones rarely do.
  const relatedFindings = fc
    .constantFrom(...conditions())
    .chain(({ weights }) => fc.array(findingAmong(weights.keys()), { minLength: 1, maxLength: 5 }));
  const anyone = fc
    .tuple(
      relatedFindings,
      fc.array(findingAmong(vocabulary().keys()), { maxLength: 2 }),
      fc.record({
        age: fc.constantFrom(0.1, 1, 6, 17, 30, 50, 70, 90),
        sex: fc.constantFrom('female', 'male', 'other'),
      }),
    )
    .map(([related, others, details]) => person([...related, ...others], details));

  const oneOf = (ids, severity?) =>
    ids ? fc.constantFrom(...ids).map((id) => [finding(id, 1, severity)]) : fc.constant([]);
  const emergencySigns = fc
    .constantFrom(...RED_FLAGS.filter((flag) => flag.urgency === 'emergency').flatMap(({ patterns }) => patterns))
    .chain((pattern) =>
      fc
        .tuple(
          oneOf(pattern.any, 'mild'),
          oneOf(pattern.with, 'mild'),
          oneOf(pattern.and, 'mild'),
          oneOf(pattern.severe, 'severe'),
        )
        .map((parts) => ({
          fromAge: pattern.fromAge ?? 0,
          underAge: pattern.underAge ?? Infinity,
          signs: [
            ...parts.flat(),
            ...(pattern.lasting ? [finding(pattern.lasting.id, pattern.lasting.hours)] : []),
            ...(pattern.isCriticalReading ? [{ ...finding('low_oxygen'), isCriticalReading: true }] : []),
          ],
        })),
    );

  test('a red flag always gives an emergency', () => {
    const property = fc.property(anyone, emergencySigns, (one, { signs, fromAge, underAge }) => {
      const age = Math.max(fromAge, Math.min(one.age, underAge / 2));
      const flagged = { ...one, age, findings: [...one.findings, ...signs] };

      expect(urgencyOf(flagged)).toBe('emergency');
    });

    fc.assert(property, SEEDED);
  });

  test('making a symptom more severe never lowers the urgency', () => {
    const property = fc.property(anyone, fc.constantFrom('moderate', 'severe'), (one, severity) => {
      const [first, ...rest] = one.findings;
      const worse = { ...one, findings: [{ ...first, severity }, ...rest] };

      expect(urgency.options.indexOf(urgencyOf(worse))).toBeGreaterThanOrEqual(urgency.options.indexOf(urgencyOf(one)));
    });

    fc.assert(property, SEEDED);
  });
});

describe('the analysis', () => {
  test('names the symptoms that point to a cause, and no others', () => {
    expect(assess(reporting(['runny_nose', 'cough', 'heel_pain'])).causes[0].matches).toEqual(['Runny nose', 'Cough']);
  });

  test('is an emergency when a dangerous cause is plausible but not first', () => {
    const result = assess(reporting(['red_leg', 'leg_swelling', 'leg_pain', 'slight_fever']));

    expect(result).toMatchObject({ urgency: 'emergency', causes: [{ isDangerous: false }, { isDangerous: true }] });
  });

  test('of chest pain names a dangerous cause, however unlikely', () => {
    expect(assess(reporting(['chest_pain'])).causes).toContainEqual(expect.objectContaining({ isDangerous: true }));
  });

  test('of chest pain calls no harmless cause a good fit', () => {
    expect(assess(reporting(['chest_pain'])).causes[0]).toMatchObject({ isDangerous: false, fit: 'possible' });
  });

  test.each(['pregnant', 'takes_blood_thinner'])('warns against ibuprofen when %s is true', (id) => {
    expect(assess(person([finding('band_headache', 4), finding(id, 4)])).advice).toContain('do not use ibuprofen');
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

  test('sends a wrist that swelled after a fall to be examined', () => {
    expect(urgencyOf(reporting(['wrist_pain', 'joint_swelling', 'injury']))).toBe('see_doctor');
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

describe('the follow-up question', () => {
  test('is never one that was answered', () => {
    const first = bestQuestion(reporting(['cough']));

    expect(bestQuestion(reporting(['cough'], { unsure: [first] }))).not.toBe(first);
  });

  test.each([
    ['fever', 'tropical_travel'],
    ['calf_pain', 'recent_surgery'],
    ['low_mood', 'self_harm'],
  ])('after %s is about %s', (id, question) => {
    expect(bestQuestion(reporting([id]))).toBe(question);
  });

  test('does not ask a man about periods', () => {
    expect(termOf(bestQuestion(reporting(['lower_belly_pain'], { sex: 'male' }))).area).not.toBe('women');
  });

  test('is left out when the cause is already clear', () => {
    expect(bestQuestion(reporting(['itchy_scalp', 'lice'], { age: 7 }))).toBeNull();
  });
});
