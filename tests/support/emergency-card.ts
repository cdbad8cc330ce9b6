export const CARD = {
  ageYears: 36,
  sex: 'female',
  bloodGroup: 'O+',
  allergies: ['Penicillins'],
  conditions: ['Asthma'],
  medicines: [],
  weeksPregnant: 32,
  alerts: [],
  contact: null,
};
