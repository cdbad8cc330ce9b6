import { z } from 'zod';
import { calendarDate } from '../contracts/fields';
import { defineLog, entryFields } from '../logs/log';
import { futureDateErrors } from '../time/anywhere';

// The cut-off of the PHQ-2 (Kroenke et al., 2003). Our questions are worded differently, so it is only a guide.
const TALK_FROM_TOTAL = 3;

/** How often in the last two weeks, from 0 for never to 3 for almost every day. */
const howOften = z.number({ error: 'Choose the closest answer.' }).int().min(0).max(3);

export const moodAnswers = z.object({ lostEnjoyment: howOften, feltLow: howOften });
export type MoodAnswers = z.infer<typeof moodAnswers>;

const moodCheck = moodAnswers.extend({ ...entryFields, date: calendarDate });
export type MoodCheck = z.infer<typeof moodCheck>;

export const moodLog = defineLog({
  kind: 'moodCheck',
  path: '/mood-checks',
  entry: moodCheck,
  dateOf: ({ date }) => date,
  errorsAt: ({ date }, madeAt) => futureDateErrors({ date }, madeAt),
});

export function moodStep({ lostEnjoyment, feltLow }: MoodAnswers): 'talkToSomeone' | 'askAgainLater' {
  return lostEnjoyment + feltLow >= TALK_FROM_TOTAL ? 'talkToSomeone' : 'askAgainLater';
}
