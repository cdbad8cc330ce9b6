import { worstFirst } from '@halewise/core/drugs/interaction';
import type { Finding, OwnMedicine, Review, ReviewedMedicine, ReviewInput } from '@halewise/core/drugs/review';
import { plainName } from '@halewise/core/my-medicines/plain-name';
import type { Database } from '../../database/connect';
import { readCorrections, type StoredCorrection } from '../directory/corrected';
import { currentDirectory } from '../directory/current';
import { isCovered, type Directory } from '../directory/directory';
import type { Drug } from '../directory/drug';
import { resolveName } from '../directory/resolve-name';
import { keyWordsOf, wordsOf } from '../names/words';
import { allergyFindings, allergyRisks } from './allergy-findings';
import { everyPairOf, findingsBetween } from './pair-findings';
import { readPairsAmong, type KnownPairs } from './pair-table';
import { conditionFindings, maternalFindings } from './personal-findings';

type Recognised = OwnMedicine & { drug: Drug };

function recognise(directory: Directory, { drugId, name }: OwnMedicine): Drug | null {
  return directory.byId.get(drugId ?? '') ?? resolveName(directory, name) ?? null;
}

function statusOf(directory: Directory, drug: Drug | null, { conditions }: ReviewInput): ReviewedMedicine['status'] {
  if (!drug) return 'not_recognised';
  // Only our own entries say which conditions call for care.
  if (drug.isImported && conditions.length > 0) return 'not_covered';
  return isCovered(directory, drug) ? 'checked' : 'not_covered';
}

/** "Warfarin 3 mg" on weekdays and "Warfarin 5 mg" at weekends are one prescription, not a doubled ingredient. */
function isOnePrescription(first: Recognised, second: Recognised): boolean {
  const keyWords = ({ name }: Recognised): string => keyWordsOf(wordsOf(plainName(name))).join();
  return first.drug === second.drug && keyWords(first) === keyWords(second);
}

function findingsAmong(medicines: Recognised[], known: KnownPairs): Finding[] {
  return everyPairOf(medicines)
    .filter(([first, second]) => !isOnePrescription(first, second))
    .flatMap(([first, second]) =>
      findingsBetween(first.drug, second.drug, known).map((found) => ({ ...found, keys: [first.key, second.key] })),
    );
}

function findingsForPerson(
  directory: Directory,
  medicines: Recognised[],
  person: ReviewInput,
  corrections: StoredCorrection[],
): Finding[] {
  const risksByAllergy = person.allergies.map((allergy) => allergyRisks(directory, allergy));
  return medicines.flatMap(({ key, drug }) => {
    const found = [
      ...risksByAllergy.flatMap((risks) => allergyFindings(drug, risks)),
      ...(person.isPregnant ? maternalFindings(directory, drug, 'pregnancy', corrections) : []),
      ...(person.isBreastfeeding ? maternalFindings(directory, drug, 'breastfeeding', corrections) : []),
      ...conditionFindings(drug, person.conditions),
    ];
    return found.map((finding) => ({ ...finding, keys: [key] }));
  });
}

/** Checks a person's medicines against each other and against the person. Nothing that they send is kept. */
export async function reviewMedicines(db: Database, input: ReviewInput): Promise<Review> {
  const drugIds = input.medicines.flatMap(({ drugId }) => drugId ?? []);
  const directory = await currentDirectory(db, drugIds);
  const medicines = input.medicines.map((medicine) => ({ ...medicine, drug: recognise(directory, medicine) }));
  const recognised = medicines.filter((medicine): medicine is Recognised => medicine.drug !== null);
  const drugs = recognised.map(({ drug }) => drug);
  const [known, corrections] = await Promise.all([readPairsAmong(db, drugs), readCorrections(db, drugs)]);
  const personal = findingsForPerson(directory, recognised, input, corrections);

  return {
    medicines: medicines.map(({ key, drug }) => ({ key, drug, status: statusOf(directory, drug, input) })),
    findings: [...personal, ...findingsAmong(recognised, known)].sort(worstFirst),
  };
}
