import type { CheckInput, Reply, ReportedSymptom } from '@halewise/core/symptoms/check';
import type { Finding, Symptom } from '@halewise/core/symptoms/symptom';
import type { Sex } from '@halewise/core/users/user';

/** The signs kept on the phone have no area. */
export type Choice = Omit<Symptom, 'area'> & Partial<Pick<Symptom, 'area'>>;
export type Complaint = Choice & ReportedSymptom;

export interface Subject {
  isForSomeoneElse: boolean;
  age: number;
  sex: Sex;
  /** A pregnancy or recent birth that no record told us of. */
  maternity: Finding[];
}

/** A check while it is being entered. */
export interface Draft {
  complaints: Complaint[];
  /** What was picked that has no duration or severity, such as recent travel. */
  background: Choice[];
  answers: (Symptom & { reply: Reply })[];
}

export function confirmedIn({ complaints, background, answers }: Draft): Choice[] {
  return [...complaints, ...background, ...answers.filter(({ reply }) => reply === 'yes')];
}

export function inputOf({ maternity, ...subject }: Subject, { complaints, background, answers }: Draft): CheckInput {
  return {
    ...subject,
    symptoms: complaints.map(({ id, durationHours, severity }) => ({ id, durationHours, severity })),
    answers: [
      ...[...maternity, ...background].map(({ id }) => ({ id, reply: 'yes' as const })),
      ...answers.map(({ id, reply }) => ({ id, reply })),
    ],
  };
}
