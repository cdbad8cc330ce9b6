import { expect, test } from 'vitest';
import { reporting } from '@/tests/support/symptom-cases';
import { termOf } from '../vocabulary/vocabulary';
import { bestQuestion } from './questions';

test('a question is never one that was answered', () => {
  const first = bestQuestion(reporting(['cough']));

  expect(bestQuestion(reporting(['cough'], { unsure: [first] }))).not.toBe(first);
});

test.each([
  ['fever', 'tropical_travel'],
  ['calf_pain', 'recent_surgery'],
  ['low_mood', 'self_harm'],
])('the question after %s is about %s', (id, question) => {
  expect(bestQuestion(reporting([id]))).toBe(question);
});

test('a man is not asked about periods', () => {
  expect(termOf(bestQuestion(reporting(['lower_belly_pain'], { sex: 'male' }))).area).not.toBe('women');
});

test('nothing is asked when the cause is already clear', () => {
  expect(bestQuestion(reporting(['itchy_scalp', 'lice'], { age: 7 }))).toBeNull();
});

test('a woman of 80 is not asked about a late period', () => {
  expect(bestQuestion(reporting(['lower_belly_pain'], { age: 80 }))).not.toBe('missed_period');
});
