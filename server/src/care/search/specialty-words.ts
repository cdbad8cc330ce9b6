import type { Specialty } from '@halewise/core/care/specialty';

/** What people type when they do not use a specialty's own name. */
export const SPECIALTY_WORDS: Record<Specialty, string> = {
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
