import { count } from './plural';

export const checkUp = {
  date: 'Date',
  upper: 'Upper pressure',
  lower: 'Lower pressure',
  notes: 'Notes',
  subtitle: 'Fill in only what was measured.',
  badges: { next: 'Next', overdue: 'Overdue', missed: 'Not logged' },
  doneCount: (done: number, all: number): string => `${done} of ${all} done`,
  from: (date: string): string => `from ${date}`,
  wasFor: (purpose: string): string => `For: ${purpose}`,
  by: (date: string): string => `by ${date}`,
  deleteQuestion: {
    title: 'Delete this entry?',
    message: 'Any pressure or temperature entered with it leaves your vitals too.',
    yes: 'Delete',
  },
};

export const visits = {
  title: 'Antenatal visits',
  all: { title: 'All eight visits', detail: 'When they are, and what each is for' },
  everyVisit: {
    title: 'At every visit',
    message:
      'Your pressure, weight and symptoms, iron and folic acid, and your baby’s heartbeat and movements once they can be found.',
  },
  credit: 'These are the eight contacts that WHO advises. Your own clinic’s plan comes first.',
  purposes: {
    12: {
      short: 'Blood and urine tests, vaccines',
      full: 'Blood group, haemoglobin, urine, HIV, syphilis and hepatitis tests; tetanus and flu vaccines',
    },
    20: { short: 'Ultrasound scan', full: 'An ultrasound scan, before week 24' },
    26: { short: 'Haemoglobin, urine test', full: 'Haemoglobin and urine tests' },
    30: { short: 'Repeat blood tests', full: 'A second syphilis test, and HIV where it is common' },
    34: { short: 'Urine test, breastfeeding advice', full: 'A urine test, and advice on breastfeeding' },
    36: { short: 'Haemoglobin', full: 'A haemoglobin test before the birth' },
    38: { short: 'Routine checks', full: 'Routine checks, and your plan for the birth' },
    40: { short: 'Routine checks', full: 'Routine checks. Go back at week 41 if your baby has not come' },
  },
  next: 'Next visit',
  nextOn: (day: string): string => `Next visit: ${day}`,
  clearQuestion: { title: 'Clear the next visit?', message: 'We will not remind you of it.', yes: 'Clear the date' },
  setNext: 'Set its date to be reminded',
  overdue: (week: number): string => `Your week ${week} visit is overdue`,
  noticesOff: 'We cannot remind you of your next visit.',
  haemoglobinOf: (value: string): string => `Hb ${value}`,
  proteinOf: (result: string): string => `protein ${result.toLowerCase()}`,
  proteinResults: { none: 'Negative', trace: 'Trace', '1+': '1+', '2+': '2+', '3+': '3+' },
  findings: {
    proteinWithPressure: {
      title: 'Raised pressure with protein in your urine',
      message:
        'Together these can mean pre-eclampsia. Unless your midwife or doctor has given you a plan, get care now.',
    },
    severeAnaemia: {
      title: 'Your last haemoglobin was very low',
      message: 'Below 7 g/dL is severe anaemia. Unless it is already being treated, get care today.',
    },
    protein: {
      title: 'There was protein in your last urine test',
      message: 'Ask your midwife or doctor whether it needs another test, and keep measuring your pressure.',
    },
    anaemia: {
      title: 'Your last haemoglobin was low',
      message: 'Below 11 g/dL can mean anaemia. Ask your midwife or doctor about your iron dose.',
    },
  },
  form: {
    add: 'Log a visit',
    edit: 'Edit visit',
    weight: 'Weight',
    haemoglobin: 'Haemoglobin',
    urineProtein: 'Protein in urine',
    nextHint: 'We will remind you the evening before and that morning.',
    save: 'Save visit',
    delete: 'Delete this visit',
  },
  described: (date: string): string => `Antenatal visit of ${date}`,
  notices: {
    eveningBefore: 'Antenatal visit tomorrow',
    thatMorning: 'Antenatal visit today',
    body: (open: number): string =>
      open > 0 ? `Bring your notes. You have ${count(open, 'question')} to ask.` : 'Bring your notes and any results.',
  },
};

export const questions = {
  title: 'Questions to ask',
  summary: (open: number): string => (open > 0 ? `${count(open, 'question')} for next time` : 'Note them as they come'),
  sections: { open: 'For next time', asked: 'Asked' },
  empty: { title: 'No questions yet', message: 'Write down what you want to ask, and tick it off at your next visit.' },
  add: 'Add a question',
  edit: 'Edit question',
  editOne: (question: string): string => `Edit: ${question}`,
  label: 'Your question',
  example: 'Is it safe to keep swimming?',
  hint: 'It also goes into your maternity summary.',
  save: 'Save question',
  delete: 'Delete this question',
  deleteQuestion: { title: 'Delete this question?', message: 'This cannot be undone.', yes: 'Delete' },
};
