import { advice, maternalAdvice } from './advice';

export const alerts = {
  advice,
  maternalAdvice,
  inRange: 'In range',
  critical: 'Critical',
  directions: { low: 'Low', high: 'High' },
  states: { warn: { low: 'low', high: 'high' }, critical: { low: 'critically low', high: 'critically high' } },
  title: (vital: string, state: string, figure: string): string => `${vital} is ${state}: ${figure}`,
  measured: (age: string): string => `Measured ${age}.`,
  backdatedWarning: 'It was over six hours old when entered. Measure again to see how you are now.',
  backdatedCritical: 'It was over six hours old when entered. Measure again now, and tell a doctor about it today.',
  whatToDo: 'What to do',
  whileYouWait: 'While you wait',
  acknowledge: 'I have seen this',
};
