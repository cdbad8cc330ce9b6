import type { Severity } from '@halewise/core/drugs/interaction';
import type { MaternalRisk } from '@halewise/core/drugs/medicine';
import type { Finding } from '@halewise/core/drugs/review';
import type { LongTermCondition } from '@halewise/core/users/health-profile';
import { correctedSections, maternalRiskOf, type MaternalStage, type StoredCorrection } from '../directory/corrected';
import { plainFormsIn, type Directory } from '../directory/directory';
import type { Drug } from '../directory/drug';

/** A finding about one medicine and the person who takes it. */
export type OwnFinding = Omit<Finding, 'keys'>;

const CONDITION_NAMES: Record<LongTermCondition, string> = {
  asthma: 'asthma',
  copd: 'COPD',
  diabetes: 'diabetes',
  high_blood_pressure: 'high blood pressure',
  heart_disease: 'heart disease',
  heart_failure: 'heart failure',
  stroke: 'a past stroke',
  blood_clots: 'a history of blood clots',
  kidney_disease: 'kidney disease',
  liver_disease: 'liver disease',
  stomach_ulcer: 'a stomach ulcer',
  epilepsy: 'epilepsy',
  migraine: 'migraine',
  thyroid_disease: 'thyroid disease',
  cancer: 'some cancers',
  weak_immune_system: 'a weak immune system',
  sickle_cell_disease: 'sickle cell disease',
  depression_or_anxiety: 'depression or anxiety',
};

const ASK_IF_IT_SUITS =
  'Ask your prescriber or midwife whether it still suits you. Do not stop a prescription without their advice.';

const MATERNAL_CONCERNS: Record<MaternalRisk, { severity: Severity; advice: string } | null> = {
  avoid: {
    severity: 'major',
    advice: 'Speak to your prescriber, midwife or a pharmacist today. Do not stop a prescription without their advice.',
  },
  caution: { severity: 'moderate', advice: ASK_IF_IT_SUITS },
  unknown: { severity: 'minor', advice: ASK_IF_IT_SUITS },
  low: null,
};

function about({ ingredients, name, setId }: Drug): Pick<OwnFinding, 'ingredients' | 'source'> {
  return { ingredients, source: setId ? `US labelling for ${name}` : null };
}

export function conditionFindings(drug: Drug, conditions: LongTermCondition[]): OwnFinding[] {
  return (drug.entry?.cautionWith ?? [])
    .filter((condition) => conditions.includes(condition))
    .map((condition) => ({
      ...about(drug),
      kind: 'condition',
      condition,
      severity: 'moderate',
      note: `It needs extra care in people with ${CONDITION_NAMES[condition]}, and may not suit you.`,
      advice: 'Check that your prescriber or pharmacist knows. Do not stop a prescription without their advice.',
    }));
}

function ratedFindings(drug: Drug, stage: MaternalStage, corrections: StoredCorrection[]): OwnFinding[] {
  // Silence about a medicine that we have not rated would read as reassurance.
  const concern = MATERNAL_CONCERNS[maternalRiskOf(drug, stage, corrections) ?? 'caution'];
  const unrated = `We have not rated this medicine for ${stage}. Its label may say more.`;
  const note = correctedSections(drug, corrections)[stage] ?? unrated;
  return concern ? [{ ...about(drug), ...concern, kind: stage, note }] : [];
}

/** An imported medicine is to be avoided when one of its ingredients is. */
export function maternalFindings(
  directory: Directory,
  drug: Drug,
  stage: MaternalStage,
  corrections: StoredCorrection[],
): OwnFinding[] {
  const plainForms = drug.isImported ? plainFormsIn(directory, drug) : [];
  const avoided = plainForms.find((plain) => maternalRiskOf(plain, stage, corrections) === 'avoid');
  return ratedFindings(avoided ?? drug, stage, corrections);
}
