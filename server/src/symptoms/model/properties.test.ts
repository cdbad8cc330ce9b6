import { urgency } from '@halewise/core/symptoms/check';
import { RED_FLAGS } from '@halewise/core/symptoms/red-flags';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { finding, person, urgencyOf } from '@/tests/support/symptom-cases';
import { vocabulary } from '../vocabulary/vocabulary';
import { conditions } from './conditions';

const SEEDED = { seed: 11, numRuns: 400 };

const findingAmong = (ids) =>
  fc
    .tuple(fc.constantFrom(...ids), fc.constantFrom(1, 12, 48, 200, 2000), fc.constantFrom('mild', 'mild', 'moderate'))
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

const oneOf = (ids, severity, hours = 1) =>
  ids ? fc.constantFrom(...ids).map((id) => [finding(id, hours, severity)]) : fc.constant([]);
const emergencySigns = fc
  .constantFrom(...RED_FLAGS.filter((flag) => flag.urgency === 'emergency').flatMap(({ patterns }) => patterns))
  .chain((pattern) =>
    fc
      .tuple(
        oneOf(pattern.any, 'mild'),
        oneOf(pattern.with, 'mild'),
        oneOf(pattern.and, 'mild'),
        oneOf(pattern.severe, 'severe'),
        oneOf(pattern.abrupt, 'mild'),
        oneOf(pattern.sudden, 'mild', 12),
        oneOf(pattern.recent, 'mild', 72),
        oneOf(pattern.lasting, 'mild', 24),
      )
      .map((parts) => ({
        fromAge: pattern.fromAge ?? 0,
        underAge: pattern.underAge ?? Infinity,
        signs: [
          ...parts.flat(),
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
