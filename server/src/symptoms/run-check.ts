import { randomUUID } from 'node:crypto';
import {
  analysis,
  COULD_NOT_ANALYSE,
  NO_SYMPTOM,
  type CheckInput,
  type FollowUp,
  type Reply,
  type SymptomCheck,
} from '@halewise/core/symptoms/check';
import { hasEmergency, redFlagsIn, resultOf } from '@halewise/core/symptoms/red-flags';
import { symptomId } from '@halewise/core/symptoms/symptom';
import { latestDateAt, wholeYearsBetween } from '@halewise/core/time/calendar';
import type { User } from '@halewise/core/users/user';
import type { z } from 'zod';
import { invalid, Refusal } from '../http/refusal';
import type { ServerParts } from '../parts';
import { readAccountFindings } from './account-findings';
import type { Case } from './analyser';
import { saveCheck } from './history';
import { termOf, vocabulary } from './vocabulary/vocabulary';

type Gathered = Pick<SymptomCheck, 'isForSomeoneElse' | 'used'> & { person: Case };

function refuseUnusable({ symptoms, answers }: CheckInput): void {
  const unknown = [...symptoms, ...answers].find(({ id }) => !vocabulary().has(id));
  if (unknown) throw invalid({ symptoms: `We do not know the symptom "${unknown.id}".` });
  if (symptoms.every(({ id }) => termOf(id).area === 'background')) throw invalid({ symptoms: NO_SYMPTOM });
}

function describesOwner({ age, sex }: CheckInput, owner: User, now: Date): boolean {
  if (owner.birthDate === null || owner.sex !== sex) return false;
  return Math.abs(wholeYearsBetween(owner.birthDate, latestDateAt(now)) - age) <= 1;
}

async function gather({ db, now }: ServerParts, owner: User, input: CheckInput): Promise<Gathered> {
  refuseUnusable(input);
  const isForSomeoneElse = input.isForSomeoneElse ?? !describesOwner(input, owner, now());
  const fromAccount = isForSomeoneElse ? [] : await readAccountFindings(db, owner.id, now());
  const answered = (given: Reply): string[] => input.answers.filter(({ reply }) => reply === given).map(({ id }) => id);
  // Twenty years of smoking must not make a cough look twenty years old.
  const reported = input.symptoms.map((one) => (termOf(one.id).area === 'background' ? { id: one.id } : one));
  const findings = [...reported, ...answered('yes').map((id) => ({ id })), ...fromAccount].map((finding) => ({
    ...finding,
    implies: termOf(finding.id).implies,
  }));

  return {
    isForSomeoneElse,
    used: fromAccount.map(({ id, detail }) => ({ name: termOf(id).name, detail })),
    person: { age: input.age, sex: input.sex, findings, denied: answered('no'), unsure: answered('unsure') },
  };
}

/** Null when the analyser fails, or answers outside its contract. */
async function consult<Answer>(
  { logger }: ServerParts,
  ask: () => Promise<unknown>,
  contract: z.ZodType<Answer>,
): Promise<Answer | null> {
  try {
    return contract.parse(await ask());
  } catch (error) {
    // The error's message may quote the person's symptoms, so only its kind is logged.
    logger.warn({ kind: error instanceof Error ? error.name : typeof error }, 'The symptom analyser failed');
    return null;
  }
}

export async function askFollowUp(parts: ServerParts, owner: User, input: CheckInput): Promise<FollowUp> {
  const { person } = await gather(parts, owner, input);
  if (hasEmergency(redFlagsIn(person.findings, person.age))) return { question: null };
  const id = await consult(parts, () => parts.analyser.nextQuestion(person), symptomId.nullable());
  return { question: vocabulary().get(id ?? '') ?? null };
}

const withName = <Item extends { id: string }>(item: Item): Item & { name: string } => ({
  ...item,
  name: termOf(item.id).name,
});

export async function runCheck(parts: ServerParts, owner: User, input: CheckInput): Promise<SymptomCheck> {
  const { person, ...account } = await gather(parts, owner, input);
  const analysed = await consult(parts, () => parts.analyser.analyse(person), analysis);
  const result = resultOf(analysed, redFlagsIn(person.findings, person.age));
  if (!result) throw new Refusal(502, 'could_not_analyse', COULD_NOT_ANALYSE);

  const check: SymptomCheck = {
    ...input,
    ...account,
    id: input.id ?? randomUUID(),
    symptoms: input.symptoms.map(withName),
    answers: input.answers.map(withName),
    result,
    createdAt: parts.now().toISOString(),
  };
  await saveCheck(parts.db, owner.id, check);
  return check;
}
