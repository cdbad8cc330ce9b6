import { advice, maternalAdvice } from './advice';

export const alerts = {
  advice,
  maternalAdvice,
  inRange: 'In range',
  critical: 'Critical',
  directions: { low: 'Low', high: 'High' },
  states: { warn: { low: 'low', high: 'high' }, critical: { low: 'critically low', high: 'critically high' } },
  titles: {
    present: (vital: string, state: string, figure: string): string => `${vital} is ${state}: ${figure}`,
    past: (vital: string, state: string, figure: string): string => `${vital} was ${state}: ${figure}`,
  },
  measured: (age: string): string => `Measured ${age}.`,
  backdatedWarning: 'It was over six hours old when entered. Measure again to see how you are now.',
  backdatedCritical: 'It was over six hours old when entered. Measure again now, and tell a doctor about it today.',
  past: 'This is a past alert. Tell your doctor about it if you have not yet, and measure again if you feel unwell.',
  whatToDo: 'What to do',
  tapForAdvice: 'Tap for what to do.',
  whileYouWait: 'While you wait',
  acknowledge: 'I have seen this',
};
