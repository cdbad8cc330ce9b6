import type { Finding } from '@halewise/core/symptoms/symptom';
import type { Sex } from '@halewise/core/users/user';

/** What is known about the person. Ids are those of the vocabulary in data/symptoms. */
export interface Case {
  age: number;
  sex: Sex;
  findings: Finding[];
  /** What they said they do not have. */
  denied: string[];
  /** What they were asked about and could not say. */
  unsure: string[];
}

/** Its answers are parsed before use, and the red flags are applied outside it. */
export interface Analyser {
  /** Should meet the `analysis` contract. */
  analyse(person: Case): Promise<unknown>;
  /** Should be the id of the symptom to ask about next, or null. */
  nextQuestion(person: Case): Promise<unknown>;
}
