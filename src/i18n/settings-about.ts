export const about = {
  title: 'About Halewise',
  version: (version: string): string => `Version ${version}`,
  limits: 'What to keep in mind',
  notADoctor: {
    title: 'It is not a doctor',
    text: 'Alerts, scores and the symptom check are guidance, not a diagnosis. You can be unwell with every reading in range.',
  },
  nobodyWatches: (emergencyNumber: string) => ({
    title: 'Nobody watches your readings',
    text: `An alert is shown to you alone and calls no one. In an emergency, phone ${emergencyNumber}.`,
  }),
  notReviewed: {
    title: 'No clinician has reviewed it',
    text: 'An AI model wrote the advice, the medicine summaries, the interaction ratings and the symptom check’s estimates. They can be wrong.',
  },
  medicines: {
    title: 'Medicines follow US labels',
    text: 'Brands and doses can differ where you live, and “none known” does not mean safe. Your prescriber’s word comes first.',
  },
  sources: {
    title: 'Sources',
    rows: [
      {
        title: 'Vital signs',
        detail:
          'NEWS2 (Royal College of Physicians, 2017), and guidance from WHO, NICE and ACOG. Some limits are our own choice.',
      },
      {
        title: 'Pregnancy and after',
        detail:
          'WHO’s antenatal (2016) and postnatal (2022) care, CDC’s Hear Her, NHS leaflets and the Institute of Medicine (2009). The mood questions are modelled on the PHQ-2.',
      },
      {
        title: 'Babies',
        detail: 'WHO Child Growth Standards (2006) and routine immunizations (2025). WHO does not endorse Halewise.',
      },
      {
        title: 'Medicines',
        detail: 'US drug labels from openFDA, and ingredient names from RxNorm (US National Library of Medicine).',
      },
    ],
  },
  credits: {
    title: 'Credits',
    rows: [
      { title: 'Maps and imported toilets', detail: '© OpenStreetMap contributors, under the Open Database Licence.' },
      {
        title: 'Codes in your export',
        detail: 'FHIR® is HL7’s standard. LOINC® and UCUM are the Regenstrief Institute’s.',
      },
      { title: 'Type and icons', detail: 'Manrope, under the SIL Open Font Licence. Lucide, under the ISC licence.' },
    ],
  },
};
