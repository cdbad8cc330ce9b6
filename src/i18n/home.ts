export const home = {
  tabs: { home: 'Home', vitals: 'Vitals', medicines: 'Medicines', records: 'Records' },
  greeting(hour: number, name: string): string {
    if (hour >= 5 && hour < 12) return `Good morning, ${name}.`;
    return hour >= 12 && hour < 18 ? `Good afternoon, ${name}.` : `Good evening, ${name}.`;
  },
  yourCare: 'Your care',
  tiles: {
    records: 'Records',
    vitals: 'Vitals',
    pregnancy: 'Pregnancy',
    symptoms: 'Symptom check',
    care: 'Find care',
    ambulance: 'Ambulance',
    toilets: 'Toilets',
    drugs: 'Drugs',
    reminders: 'Reminders',
  },
  firstSteps: {
    title: 'Add your first record',
    reading: { title: 'A reading', detail: 'Pressure, pulse, oxygen and more' },
    medicine: { title: 'A medicine', detail: 'Be reminded when it is due' },
    document: { title: 'A prescription or letter', detail: 'Keep a photo or PDF at hand' },
  },
};
