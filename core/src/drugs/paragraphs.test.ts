import { expect, test } from 'vitest';
import { paragraphsOf } from './paragraphs';

const LONG = `It can ${'very '.repeat(100)}rarely harm`;

test.each([
  ['short sentences stay together', 'Take one. Wait a day.', ['Take one. Wait a day.']],
  ['a line break ends a paragraph', 'Take one.\n\nWait a day.', ['Take one.', 'Wait a day.']],
  ['a long paragraph ends with its sentence', `${LONG}. Wait a day.`, [`${LONG}.`, 'Wait a day.']],
  ['a numbered heading can start one', `${LONG}. 5.2 Bleeding`, [`${LONG}.`, '5.2 Bleeding']],
  ['a dose is never broken', `${LONG} at 2.5 mg`, [`${LONG} at 2.5 mg`]],
])('%s', (_idea, text, paragraphs) => {
  expect(paragraphsOf(text)).toEqual(paragraphs);
});
