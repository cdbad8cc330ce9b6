import type { LoginName } from '../../logins';
import { PARQUE_LABORATORY_ID } from '../accounts';
import { RIVERSIDE_HOSPITAL_ID } from '../people';

export type Result = [test: string, value: string, unit: string, range: string, flag?: 'High' | 'Low'];
export type Charge = [item: string, amount: number];

interface Heading {
  login: LoginName;
  facilityId: string;
  title: string;
  daysAgo: number;
}
export type LabReport = Heading & { type: 'lab_report'; panels: Record<string, Result[]>; comment: string };
export type Invoice = Heading & { type: 'invoice'; charges: Charge[]; paid: boolean };

export const CURRENCY = 'UYU';
export const totalOf = ({ charges }: Invoice): number => charges.reduce((total, [, amount]) => total + amount, 0);

const fromLab = { facilityId: PARQUE_LABORATORY_ID };
const fromHospital = { facilityId: RIVERSIDE_HOSPITAL_ID };

/** Invented results and charges. Each panel of a report is a page. */
export const PAPERS: (LabReport | Invoice)[] = [
  {
    ...fromLab,
    login: 'chronic',
    type: 'lab_report',
    title: 'Full blood count',
    daysAgo: 1,
    panels: {
      'Red cells and platelets': [
        ['Haemoglobin', '13.1', 'g/dL', '13.5 - 17.5', 'Low'],
        ['Haematocrit', '40.2', '%', '40 - 52'],
        ['Red cell count', '4.52', 'million/µL', '4.3 - 5.9'],
        ['Mean cell volume', '88.9', 'fL', '80 - 100'],
        ['Mean cell haemoglobin', '29.0', 'pg', '27 - 33'],
        ['Distribution width', '13.6', '%', '11.5 - 14.5'],
        ['Platelets', '231', 'thousand/µL', '150 - 400'],
      ],
      'White cells': [
        ['White cell count', '6.8', 'thousand/µL', '4.0 - 11.0'],
        ['Neutrophils', '4.1', 'thousand/µL', '2.0 - 7.5'],
        ['Lymphocytes', '2.0', 'thousand/µL', '1.0 - 4.0'],
        ['Monocytes', '0.5', 'thousand/µL', '0.2 - 0.8'],
        ['Eosinophils', '0.2', 'thousand/µL', '0.0 - 0.5'],
      ],
    },
    comment: 'Haemoglobin is just below the range. Suggest iron studies, and a repeat in three months.',
  },
  {
    ...fromHospital,
    login: 'chronic',
    type: 'invoice',
    title: 'Cardiology visit',
    daysAgo: 3,
    charges: [
      ['Consultation, cardiology', 1750],
      ['Twelve-lead electrocardiogram', 650],
    ],
    paid: false,
  },
  {
    ...fromHospital,
    login: 'chronic',
    type: 'lab_report',
    title: 'Clotting time (INR)',
    daysAgo: 17,
    panels: {
      Coagulation: [
        ['Prothrombin time', '28.4', 's', '11 - 13.5', 'High'],
        ['INR', '2.4', '', '2.0 - 3.0 on warfarin'],
      ],
    },
    comment: 'Within the treatment range. Next check in four weeks.',
  },
  {
    ...fromLab,
    login: 'chronic',
    type: 'lab_report',
    title: 'HbA1c and lipids',
    daysAgo: 29,
    panels: {
      'Glucose control and lipids': [
        ['HbA1c', '7.2', '%', 'below 5.7', 'High'],
        ['Fasting glucose', '134', 'mg/dL', '70 - 99', 'High'],
        ['Total cholesterol', '172', 'mg/dL', 'below 200'],
        ['LDL cholesterol', '95', 'mg/dL', 'below 100'],
        ['HDL cholesterol', '44', 'mg/dL', 'above 40'],
        ['Triglycerides', '165', 'mg/dL', 'below 150', 'High'],
      ],
    },
    comment: 'Taken after a twelve-hour fast. HbA1c was 7.6% three months ago.',
  },
  {
    ...fromLab,
    login: 'chronic',
    type: 'invoice',
    title: 'Laboratory fees',
    daysAgo: 29,
    charges: [
      ['HbA1c and fasting glucose', 430],
      ['Lipid profile', 400],
      ['Blood draw', 120],
    ],
    paid: true,
  },
  {
    ...fromHospital,
    login: 'pregnant',
    type: 'lab_report',
    title: 'Urine protein',
    daysAgo: 2,
    panels: {
      'Spot urine': [
        ['Protein', '14', 'mg/dL', ''],
        ['Creatinine', '82', 'mg/dL', ''],
        ['Protein to creatinine ratio', '0.17', 'mg/mg', 'below 0.30'],
      ],
    },
    comment: 'No significant protein. Repeat at the next antenatal visit.',
  },
  {
    ...fromHospital,
    login: 'pregnant',
    type: 'invoice',
    title: 'Growth scan',
    daysAgo: 26,
    charges: [['Obstetric ultrasound, 28 weeks', 1900]],
    paid: true,
  },
  {
    ...fromLab,
    login: 'pregnant',
    type: 'lab_report',
    title: 'Glucose tolerance test',
    daysAgo: 44,
    panels: {
      '75 g oral glucose load': [
        ['Fasting', '83', 'mg/dL', 'below 92'],
        ['After one hour', '151', 'mg/dL', 'below 180'],
        ['After two hours', '122', 'mg/dL', 'below 153'],
      ],
    },
    comment: 'All three values are within the limits for pregnancy.',
  },
];
