export const postnatal = {
  title: 'Postnatal checks',
  since: (span: string): string => `${span} since the birth`,
  dayOfBirth: 'The day of the birth',
  contacts: 'The four checks',
  stages: {
    firstDay: { title: 'First day', purpose: 'Bleeding, pressure, temperature, first feeds' },
    thirdDay: { title: 'Day 2 to 3', purpose: 'Feeding, jaundice, your baby’s weight' },
    secondWeek: { title: 'Day 7 to 14', purpose: 'Healing, mood, birth weight regained' },
    sixthWeek: { title: 'Week six', purpose: 'Recovery, mood, contraception, first vaccines' },
  },
  credit: 'These are the four contacts that WHO advises. Your own clinic’s plan comes first.',
  oneOverdue: 'one is overdue',
  nextOne: (when: string): string => `next ${when}`,
  bleeding: 'Bleeding',
  bleedings: { none: 'None', light: 'Light', moderate: 'Like a period', heavy: 'Heavy' },
  bleedingHint: 'Heavy means soaking a pad in an hour, or large clots.',
  bleedingSummaries: {
    none: 'No bleeding',
    light: 'Light bleeding',
    moderate: 'Moderate bleeding',
    heavy: 'Heavy bleeding',
  },
  heavyBleeding: {
    headline: 'Heavy bleeding after a birth is an emergency.',
    detail: 'Get help now. Lie down, and keep someone with you.',
    reason: 'Heavy bleeding after giving birth',
  },
  bleedingEased: 'Eased? Log a new check',
  feeding: 'Feeding',
  feedings: { breast: 'Breast milk', mixed: 'Some breast milk', no_breast_milk: 'No breast milk' },
  feedingNow: 'How are you feeding now?',
  feedingUnknown: 'Tell us, so medicine checks allow for it',
  form: {
    add: 'Log a check',
    edit: 'Edit check',
    temperature: 'Your temperature',
    save: 'Save check',
    delete: 'Delete this check',
  },
  described: (date: string): string => `Postnatal check of ${date}`,
  notice: { title: 'A postnatal check is due' },
};

export const mood = {
  title: 'How are you feeling?',
  stepTitle: 'What may help',
  subtitle: 'Think of the last two weeks. There is no wrong answer.',
  invitation: 'Two short questions about your mood',
  lastAnswered: (date: string): string => `Last answered ${date}`,
  questions: {
    lostEnjoyment: 'How often was it hard to enjoy anything?',
    feltLow: 'How often did you feel low, or without hope?',
  },
  answers: ['Never', 'Some days', 'Most days', 'Almost daily'],
  submit: 'See what may help',
  steps: {
    talkToSomeone: {
      title: 'That sounds heavy to carry',
      message:
        'Many people feel this way, it is not your fault, and help works. Please tell your midwife or doctor this week, and someone you trust today.',
    },
    askAgainLater: {
      title: 'Thank you for checking in',
      message:
        'Ups and downs are part of these months. Rest when you can, accept help, and ask yourself again in two weeks. If something feels wrong, that is reason enough to talk to someone.',
    },
  },
  notADiagnosis: 'These questions are a prompt to talk, not a test or a diagnosis.',
  selfHarm: {
    title: 'Thoughts of harming yourself or anyone else?',
    message: 'That needs help now. You will not be judged.',
  },
  history: 'Earlier answers',
  summaries: { talkToSomeone: 'A hard two weeks', askAgainLater: 'Managing' },
  deleteOne: (date: string): string => `Delete the answers of ${date}`,
  deleteQuestion: { title: 'Delete these answers?', message: 'This cannot be undone.', yes: 'Delete' },
  described: 'Mood check-in',
};
