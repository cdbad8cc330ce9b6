import { worstFirst, type Severity } from '@halewise/core/drugs/interaction';
import type { Allergy } from '@halewise/core/users/health-profile';
import type { Directory } from '../directory/directory';
import type { Drug } from '../directory/drug';
import { allergensNamedIn, allergyClasses, type AllergyClass } from './allergens';
import type { OwnFinding } from './personal-findings';

/** Ingredients that one recorded allergy makes risky. */
export interface AllergyRisk {
  allergy: string;
  members: Set<string>;
  severity: Severity;
  note: string;
}

type Risk = Omit<AllergyRisk, 'allergy'>;

const ADVICE =
  'Tell your prescriber or a pharmacist about the allergy before the next dose. ' +
  'Swelling of the face or throat, or trouble breathing, is an emergency.';

function risksOfClass({ name, members, related }: AllergyClass): Risk[] {
  return [{ members, severity: 'major', note: `It belongs to a group that you are allergic to: ${name}.` }, ...related];
}

function risksOfIngredient(ingredient: string): Risk[] {
  const relatives = allergyClasses()
    .filter(({ members }) => members.has(ingredient))
    .flatMap(({ members, betweenMembers, related }) => {
      const note = `It is related to ${ingredient}, which you are allergic to, and may cause the same reaction.`;
      return [{ members, severity: betweenMembers, note }, ...related];
    });
  const note = `It contains ${ingredient}, which you are allergic to.`;
  return [{ members: new Set([ingredient]), severity: 'major', note }, ...relatives];
}

function risksOf(directory: Directory, { kind, key, name }: Allergy): Risk[] {
  if (kind === 'ingredient') return risksOfIngredient(key.toLowerCase());
  const chosenClass = allergyClasses().find((one) => one.key === key);
  if (chosenClass) return risksOfClass(chosenClass);

  // Typed freely, as it is when the phone is offline, it may still name a class or a medicine.
  return allergensNamedIn(directory, name).flatMap((allergen) => risksOf(directory, allergen));
}

/** Worst first. */
export function allergyRisks(directory: Directory, allergy: Allergy): AllergyRisk[] {
  return risksOf(directory, allergy)
    .map((risk) => ({ ...risk, allergy: allergy.name }))
    .sort(worstFirst);
}

/** The route does not count here: a cream or an eye drop can set off an allergy too. */
export function allergyFindings(drug: Drug, risks: AllergyRisk[]): OwnFinding[] {
  const risk = risks.find(({ members }) => drug.ingredients.some((name) => members.has(name)));
  if (!risk) return [];
  const { members, ...words } = risk;
  const ingredients = drug.ingredients.filter((name) => members.has(name));
  return [{ ...words, kind: 'allergy', ingredients, advice: ADVICE, source: null }];
}
