import { count } from './plural';

export const vitalsCheck = {
  title: 'Feeling unwell?',
  invitation: 'Take a full set for one combined check',
  step: (step: number, steps: number): string => `Feeling unwell? Step ${step} of ${steps}`,
  next: 'Next',
  cannotMeasure: 'I can’t measure this',
  dangerSigns: { title: 'Danger signs', detail: 'In pregnancy, after a birth and in a newborn' },
  onOxygen: 'I am on oxygen',
  lowTarget: 'My doctor set a target of 88–92%',
  alertness: {
    title: 'Are you thinking clearly?',
    lead: 'Ask someone who is with you, if you can.',
    clear: 'Yes, as usual',
    confused: 'No, newly confused or very drowsy',
  },
  resultOverline: 'Combined check',
  emergencyLabel: 'Emergency',
  nextSteps: {
    emergency: { title: 'Get help now', message: 'These signs need emergency care.' },
    urgent: {
      title: 'Get seen now',
      message: 'Call a doctor or go to urgent care within the hour. If you get worse, call an ambulance.',
    },
    today: {
      title: 'Call a doctor today',
      message: 'A reading is outside its limits and you feel unwell. Check again in an hour meanwhile.',
    },
    unscored: {
      title: 'Go by how you feel',
      message:
        'Nothing you entered is past its limit, but readings cannot rule out illness. Call your doctor or midwife if you are worried.',
    },
    incomplete: {
      title: 'We cannot tell',
      message:
        'Something was not measured, so the real score may be higher. If you feel unwell, speak to a doctor today.',
    },
    watch: {
      title: 'Keep an eye on it',
      message: 'Rest, and check again in four to six hours. Speak to a doctor sooner if you feel worse.',
    },
    settled: {
      title: 'No warning signs',
      message:
        'Your readings are in range. They cannot rule out illness, so seek care if you feel worse or are worried.',
    },
  },
  whatNext: 'What to do next',
  score: 'Early warning score',
  total: (total: number, isPartial: boolean): string => (isPartial ? `At least ${total}` : String(total)),
  pointsUnit: (total: number): string => (total === 1 ? 'point' : 'points'),
  bands: ['Low, 0–4', 'Medium, 5–6', 'High, 7+'],
  points: (points: number): string => count(points, 'point'),
  notMeasured: 'Not measured',
  outsideLimits: 'Outside their own limits',
  yourReadings: 'Your readings',
  parts: { onOxygen: 'Extra oxygen', alert: 'Alertness' },
  isAlert: 'Thinking clearly',
  isConfused: 'Newly confused or drowsy',
  noScore: 'The score is not made for children or for pregnancy, so each reading is judged by its own limits.',
  source: 'The score is NEWS2, by the Royal College of Physicians. It was made for clinicians, and is a guide here.',
  checkSymptoms: 'Check my symptoms',
  findCare: 'Find a doctor nearby',
};
