import { count } from './plural';

export const findings = {
  severities: { major: 'Major', moderate: 'Moderate', minor: 'Minor' },
  together: (names: string[]): string => names.join(' + '),
  titles: {
    allergy: (name: string): string => `${name} + your allergy`,
    pregnancy: (name: string): string => `${name} in pregnancy`,
    breastfeeding: (name: string): string => `${name} while breastfeeding`,
    weekly: (name: string): string => `${name} more than once a week`,
  },
  headlines: {
    interaction: (severity: string, other: string): string => `${severity} interaction with your ${other}`,
    same_ingredient: (other: string): string => `Same ingredient as your ${other}`,
    same_kind: (other: string): string => `Same kind of medicine as your ${other}`,
    allergy: (allergy: string): string => `Your allergy: ${allergy}`,
    condition: (condition: string): string => `Your condition: ${condition}`,
    pregnancy: 'While you are pregnant',
    breastfeeding: 'While you are breastfeeding',
    weekly: 'Check how often you take it',
  },
  contains: (name: string, ingredient: string): string => `${name} contains ${ingredient}.`,
  whatToDo: 'What to do',
  source: (source: string): string => `Source: ${source}`,
  forYou: 'What matters for you',
  lesser: (amount: number): string => `${count(amount, 'caution')} for you`,
};

export const checker = {
  title: 'Interactions',
  open: 'Interaction checker',
  openDetail: 'See whether medicines go together',
  add: 'Add a medicine',
  remove: (name: string): string => `Remove ${name}`,
  mine: 'My medicines',
  pickHint: 'Include what you buy without a prescription, and herbal remedies.',
  question: 'Do they go together?',
  start: (least: number, most: number): string => `Add ${least} to ${most} medicines, and we check every pair.`,
  oneMore: (name: string): string => `Add what would be taken with ${name}.`,
  addMine: 'Add my medicines',
  full: (most: number): string => `${most} medicines is the most for one check. Remove one to add another.`,
  pairs: (amount: number): string => (amount === 1 ? '1 pair' : `${amount} pairs, worst first`),
  announced: (found: number, major: number): string => `${count(found, 'finding')}, ${major} major`,
  noneKnown: 'None known, ask a pharmacist',
  notChecked: 'Could not be checked, ask a pharmacist',
  uncovered: {
    title: (names: string[]): string => `${names.join(', ')} could not be checked`,
    message: 'Our rules do not cover every medicine, so there may be interactions that are not listed here.',
  },
  caveat:
    'Worked out from US labels, and not reviewed by a pharmacist. Never stop a prescription without your prescriber’s advice.',
};

export const myReview = {
  view: 'Interactions',
  checked: (age: string): string => `Checked ${age}`,
  noMedicines: {
    title: 'Nothing to check yet',
    message: 'Each medicine that you add is checked against the others, your allergies and your health.',
  },
  nothingKnown: {
    title: 'No known problems',
    message: (amount: number): string =>
      `We checked ${count(amount, 'medicine')}. No list is complete, so ask a pharmacist too.`,
  },
  waiting: 'Waiting for a check',
  checking: 'Checking…',
  showMore: 'Show more',
  checkNow: 'Check now',
  marks: {
    not_yet_checked: 'Not yet checked',
    not_covered: 'Could not be checked',
    not_recognised: 'Could not be checked',
  },
  reasons: {
    not_yet_checked: 'We will check it against your medicines and health once Halewise can be reached.',
    not_covered: 'Our rules do not cover it. Ask a pharmacist.',
    not_recognised: 'We do not know this name. Pick it from the directory, or ask a pharmacist.',
  },
  majorMark: 'Major warning',
  more: 'More checks',
  alert: {
    title: (amount: number): string => (amount === 1 ? 'Major medicine warning' : `${amount} major medicine warnings`),
    askFirst: 'Get advice before you change a prescription.',
    acknowledge: 'I have read this',
  },
  notice: { title: 'Halewise has a warning for you', body: 'Open the app to read it and see what to do.' },
};

export const weekly = {
  title: (name: string): string => `${name} is usually taken once a week`,
  note: 'This reminder is set for more than one day a week. Taking a weekly dose more often can cause serious harm.',
  advice: 'Read the label on your pack before the next dose. If it is not clear, ask your prescriber or a pharmacist.',
  makeWeekly: 'Make it weekly',
  question: (name: string) => ({
    title: 'More than once a week?',
    message: `${name} is usually weekly, and more can cause serious harm. Check the label on your pack first.`,
    yes: 'My prescription says so',
    no: 'Change the days',
  }),
};
