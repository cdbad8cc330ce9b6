import type { CheckInput } from '@halewise/core/symptoms/check';
import { addDays, localMoment, wholeYearsBetween } from '@halewise/core/time/calendar';
import { runCheck } from '@halewise/server/symptoms/run-check';
import type { LoginName } from '../logins';
import { demoId, type Demo } from './demo';

interface PastCheck extends Partial<Pick<CheckInput, 'age' | 'sex' | 'answers' | 'isForSomeoneElse'>> {
  name: string;
  login: LoginName;
  daysAgo: number;
  symptomIds: string[];
}

const PAST_CHECKS: PastCheck[] = [
  {
    name: 'throat',
    login: 'mother',
    daysAgo: 2,
    symptomIds: ['sore_throat', 'fever', 'neck_glands'],
    answers: [{ id: 'cough', reply: 'no' }],
    isForSomeoneElse: true,
    age: 7,
    sex: 'male',
  },
  { name: 'cold', login: 'mother', daysAgo: 9, symptomIds: ['runny_nose', 'sore_throat', 'cough'] },
  { name: 'heartburn', login: 'pregnant', daysAgo: 6, symptomIds: ['heartburn', 'bloating'] },
  { name: 'dizzy', login: 'chronic', daysAgo: 3, symptomIds: ['dizzy_on_standing'] },
  { name: 'back', login: 'chronic', daysAgo: 18, symptomIds: ['low_back_pain'] },
  { name: 'chest', login: 'chronic', daysAgo: 41, symptomIds: ['exertional_chest_pain'] },
];

export const demoCheckId = (name: string): string => demoId(`symptom-check/${name}`);

export async function seedSymptoms({ parts, people, today }: Demo): Promise<void> {
  for (const { name, login, daysAgo, symptomIds, ...details } of PAST_CHECKS) {
    const owner = people[login];
    await runCheck({ ...parts, now: () => localMoment(addDays(today, -daysAgo), '09:20') }, owner, {
      id: demoCheckId(name),
      age: wholeYearsBetween(owner.birthDate ?? today, today),
      sex: owner.sex ?? 'other',
      symptoms: symptomIds.map((id) => ({ id, durationHours: 60, severity: 'moderate' })),
      answers: [],
      ...details,
    });
  }
}
