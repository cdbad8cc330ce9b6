import type { DrugSection, DrugSections, FullLabel } from '@halewise/core/drugs/drug';

/** A label's text, by openFDA's name for each section. */
export type LabelSections = Partial<Record<string, string>>;

interface KeptSection {
  field: string;
  title: string;
  /** Where it goes on the page of a medicine that has no summary of ours. */
  onPage?: DrugSection[];
}

/** In reading order. Chemistry, trial reports and packaging are left out. */
export const KEPT_SECTIONS: KeptSection[] = [
  { field: 'boxed_warning', title: 'Boxed warning', onPage: ['boxedWarning'] },
  { field: 'active_ingredient', title: 'Active ingredients' },
  { field: 'purpose', title: 'Purpose' },
  { field: 'indications_and_usage', title: 'Indications and usage', onPage: ['uses'] },
  { field: 'dosage_and_administration', title: 'Dosage and administration', onPage: ['dosage'] },
  { field: 'dosage_forms_and_strengths', title: 'Dosage forms and strengths' },
  { field: 'contraindications', title: 'Contraindications', onPage: ['warnings'] },
  { field: 'warnings_and_cautions', title: 'Warnings and precautions', onPage: ['warnings'] },
  { field: 'warnings', title: 'Warnings', onPage: ['warnings'] },
  { field: 'do_not_use', title: 'Do not use', onPage: ['warnings'] },
  { field: 'ask_doctor', title: 'Ask a doctor', onPage: ['warnings'] },
  { field: 'ask_doctor_or_pharmacist', title: 'Ask a doctor or pharmacist', onPage: ['interactions'] },
  { field: 'when_using', title: 'When using' },
  { field: 'stop_use', title: 'Stop use', onPage: ['warnings'] },
  { field: 'precautions', title: 'Precautions' },
  { field: 'drug_interactions', title: 'Drug interactions', onPage: ['interactions'] },
  { field: 'adverse_reactions', title: 'Adverse reactions' },
  { field: 'pregnancy', title: 'Pregnancy', onPage: ['pregnancy'] },
  { field: 'pregnancy_or_breast_feeding', title: 'Pregnancy or breastfeeding', onPage: ['pregnancy', 'breastfeeding'] },
  { field: 'nursing_mothers', title: 'Nursing mothers', onPage: ['breastfeeding'] },
  { field: 'use_in_specific_populations', title: 'Use in specific populations' },
  { field: 'pediatric_use', title: 'Paediatric use' },
  { field: 'geriatric_use', title: 'Geriatric use' },
  { field: 'overdosage', title: 'Overdosage' },
  { field: 'information_for_patients', title: 'Information for patients' },
  { field: 'storage_and_handling', title: 'Storage and handling' },
];

export function withTitles(sections: LabelSections): FullLabel['sections'] {
  return KEPT_SECTIONS.flatMap(({ field, title }) => {
    const text = sections[field];
    return text ? { title, text } : [];
  });
}

export function asPageSections(sections: LabelSections): DrugSections {
  const page: DrugSections = {};
  for (const { field, onPage = [] } of KEPT_SECTIONS) {
    const text = sections[field];
    if (!text) continue;
    for (const section of onPage) page[section] = page[section] ? `${page[section]}\n\n${text}` : text;
  }
  return page;
}
