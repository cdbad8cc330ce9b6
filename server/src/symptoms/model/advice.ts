import { idsIn } from '@halewise/core/symptoms/symptom';
import type { Case } from '../analyser';
import type { Care } from '../care-level';
import type { Condition } from './conditions';

/** For when the advice of the likeliest cause would play down what this person needs. */
export const GENERAL_ADVICE: Record<Care, string> = {
  self_care: 'Rest and look after yourself at home. See a doctor if it gets worse or does not settle.',
  doctor_soon:
    'This should be examined, even though the cause may well be harmless. Book a visit in the next few days.',
  doctor_today: 'From what you have told us, this should not wait. Speak to a doctor or an urgent care service today.',
  emergency: 'These symptoms could have a dangerous cause that only a hospital can rule out. Get emergency care now.',
};

export const GENERAL_EMERGENCY_IF =
  'it gets much worse, or there is chest pain, trouble breathing, fainting or confusion.';

/** Added to advice that suggests a remedy which may harm this person. */
interface Caution {
  remedy: RegExp;
  unsafeWith?: string[];
  unsafeUnderAge?: number;
  note: string;
}

const CAUTIONS: Caution[] = [
  {
    remedy: /ibuprofen|anti-inflammatory|painkiller/i,
    unsafeWith: [
      'pregnant',
      'takes_blood_thinner',
      'kidney_disease',
      'liver_disease',
      'stomach_ulcer',
      'heart_failure',
      'ibuprofen_allergy',
    ],
    note: 'Given the history, do not use ibuprofen or other anti-inflammatories unless a doctor says so.',
  },
  {
    remedy: /paracetamol|painkiller/i,
    unsafeWith: ['paracetamol_allergy', 'liver_disease'],
    note: 'Given the history, ask a doctor or pharmacist before using paracetamol.',
  },
  {
    remedy: /pharmacy|antihistamine|antifungal|benzoyl|steroid/i,
    unsafeWith: ['pregnant'],
    note: 'In pregnancy, ask a pharmacist or midwife before using any medicine.',
  },
  {
    remedy: /pharmacy|antihistamine|paracetamol|ibuprofen|steroid/i,
    unsafeUnderAge: 0.5,
    note: 'Give a baby this young no medicine without asking a doctor or pharmacist.',
  },
];

export function adviceFor({ advice }: Condition, { age, findings }: Case): string {
  const present = idsIn(findings);
  const cautions = CAUTIONS.filter(
    ({ remedy, unsafeWith = [], unsafeUnderAge = 0 }) =>
      remedy.test(advice) && (age < unsafeUnderAge || unsafeWith.some((id) => present.has(id))),
  );
  return [advice, ...cautions.map(({ note }) => note)].join(' ');
}
