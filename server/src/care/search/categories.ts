import type { Specialty } from '@halewise/core/care/specialty';
import type { FacilityKind } from '@halewise/core/facilities/facility';
import SearchableMap from 'minisearch/SearchableMap';

const MAX_SLIPS = 2;
const LETTERS_PER_SLIP = 4;

/** What people type when they do not use a specialty's own name. */
const SPECIALTY_WORDS: Record<Specialty, string> = {
  general_practice: 'gp family practitioner',
  paediatrics: 'paediatrician pediatrics pediatrician children kids baby',
  obstetrics: 'obstetrician obgyn pregnancy pregnant antenatal prenatal',
  gynaecology: 'gynaecologist gynecology gynecologist obgyn women',
  cardiology: 'cardiologist heart',
  respiratory: 'medicine pulmonology pulmonologist lungs asthma',
  gastroenterology: 'gastroenterologist stomach bowel liver',
  neurology: 'neurologist brain nerves',
  endocrinology: 'endocrinologist diabetes thyroid hormones',
  dermatology: 'dermatologist skin',
  orthopaedics: 'orthopaedist orthopedics orthopedist bones joints',
  rheumatology: 'rheumatologist arthritis joints',
  urology: 'urologist bladder prostate',
  ear_nose_throat: 'and ent ears otolaryngology',
  ophthalmology: 'ophthalmologist eyes',
  psychiatry: 'psychiatrist mental health',
  general_surgery: 'surgeon',
  dentistry: 'dental teeth tooth',
};

const KIND_WORDS: Record<FacilityKind, string> = { hospital: 'hospitals', clinic: 'clinics', lab: 'labs laboratory' };

// Nephrology is not one of our specialties. It is listed so that it is not taken for a misspelling of neurology.
const CATEGORY_WORDS = { ...SPECIALTY_WORDS, ...KIND_WORDS, doctor: 'dr doctors', nephrology: 'nephrologist' };

const categoriesByWord = new SearchableMap<string[]>();
for (const [category, words] of Object.entries(CATEGORY_WORDS)) {
  for (const word of `${category} ${words}`.split(/[_ ]/)) categoriesByWord.fetch(word, () => []).push(category);
}

/** The specialties and kinds of facility that a folded word names, or starts to. */
export function categoriesNamedBy(word: string): string[] {
  return [...categoriesByWord.atPrefix(word).values()].flat();
}

/** The first letter must be right, or "radiologist" would be a slip for "cardiologist". */
export function categoriesMisspeltAs(word: string): string[] {
  const slips = Math.min(MAX_SLIPS, Math.floor(word.length / LETTERS_PER_SLIP));
  return [...categoriesByWord.fuzzyGet(word, slips)]
    .filter(([known]) => known[0] === word[0])
    .flatMap(([, [categories]]) => categories);
}
