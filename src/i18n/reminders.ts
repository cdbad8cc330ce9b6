import type { Adherence } from '@halewise/core/reminders/adherence';
import { count } from './plural';

const list = (names: string[]): string => [...new Set(names)].join(', ');

export const reminders = {
  title: 'Medicines',
  add: 'Add a medicine',
  search: 'Search the drug directory',
  views: { doses: 'Doses', medicines: 'My medicines' },
  empty: {
    title: 'No medicines yet',
    message: 'Add what you take and when. Halewise reminds you, even without a connection.',
    action: 'Add your first medicine',
  },
  noticesOff: 'Your doses are listed here, but no reminder will ring.',

  adherence: {
    title: (days: number): string => `Adherence, last\u00a0${days}\u00a0days`,
    none: 'No doses yet',
    explained: (days: number): string => `Each percentage is the share of doses taken in the last ${days} days.`,
    percent: (percent: number | null): string => (percent === null ? '–' : `${percent}%`),
    counts: ({ taken, skipped, missed }: Adherence): string =>
      `${taken}\u00a0taken · ${skipped}\u00a0skipped · ${missed}\u00a0missed`,
  },

  calendar: {
    title: 'Dose calendar',
    detail: 'Every day, month by month',
    earlier: 'Earlier month',
    later: 'Later month',
    days: { taken: 'All taken', skipped: 'Skipped', missed: 'Missed', pending: 'To come' },
    noDoses: 'No doses',
    nothingDue: 'Nothing is scheduled for this day.',
    backToToday: 'Back to today',
  },

  dose: {
    takenAt: (time: string): string => `taken at ${time}`,
    takenOn: (date: string, time: string): string => `taken on ${date} at ${time}`,
    skipped: 'skipped',
    missed: 'Missed',
    markTaken: 'Mark taken',
    markNamedTaken: (name: string, time: string): string => `Mark taken: ${name}, ${time}`,
    skipNamed: (name: string, time: string): string => `Skip: ${name}, ${time}`,
    takeAll: 'Take all',
    takeAllAt: (time: string): string => `Take all at ${time}`,
    changeTime: 'Change the time taken',
    unmark: 'Undo the mark',
    about: 'About this medicine',
    when: { title: 'When did you take it?', onTime: 'On time', now: 'Just now', other: 'At another time' },
    timeTaken: 'Time taken',
    marked: {
      taken: (names: string[]): string => `Taken: ${list(names)}`,
      skipped: (names: string[]): string => `Skipped: ${list(names)}`,
    },
    markSkipped: 'Mark skipped',
    earlierDay: 'That reminder was for another day, so nothing was marked.',
    openThatDay: 'Open that day',
    alreadyMarked: 'Nothing is left to mark for that time.',
    snoozed: (time: string): string => `Snoozed until ${time}`,
    early: (time: string) => ({
      title: `Not due until ${time}`,
      message: 'Mark it only if you have already taken it.',
      yes: 'I have taken it',
      isHarmless: true,
    }),
  },

  asNeeded: {
    title: 'As needed',
    log: 'Log',
    logNamed: (name: string): string => `Log dose: ${name}`,
    used: (taken: number, limit: number): string => `${taken} of ${limit} in 24 h`,
    overLimit: (limit: number, day: string, time: string) => ({
      title: 'You have reached your limit',
      message: `Your limit is ${count(limit, 'dose')} in 24 hours. The next is allowed ${day.toLowerCase()} at ${time}. If you have already taken more, log it and ask a pharmacist or doctor now.`,
      yes: 'Log it anyway',
    }),
  },

  home: {
    title: 'Today’s doses',
    seeAll: 'See all doses',
    take: 'Take',
    mark: 'Mark',
    takenAt: (time: string): string => `Taken at ${time}`,
    skipped: (time: string): string => `${time} skipped`,
    notMarked: (time: string): string => `${time} not marked`,
    dueAt: (time: string): string => `Due at ${time}`,
    nextAt: (time: string): string => `Next at ${time}`,
  },

  schedule: {
    daily: 'Every day',
    interval: (days: number): string => `Every ${days} days`,
    asNeeded: (limit: number): string => `As needed, up to ${limit} in 24 h`,
    at: (days: string, times: string[]): string => `${days} at ${times.join(', ')}`,
    from: (first: string): string => `From ${first}`,
    between: (first: string, last: string): string => `${first} to ${last}`,
  },

  medicine: {
    phases: { current: 'Taking', paused: 'Paused', finished: 'Finished' },
    nextDose: 'Next dose',
    pause: 'Pause',
    pauseDetail: 'No reminders, and no missed doses',
    readAbout: 'Uses, dosage and warnings',
    history: 'Changes',
    edit: 'Edit medicine',
  },

  form: {
    name: 'Medicine',
    namePlaceholder: 'Such as metformin',
    other: {
      title: (name: string): string => `You have another reminder for ${name}`,
      message: (schedule: string): string => `${schedule}. The doses of the two add up.`,
    },
    dose: 'Dose',
    dosePlaceholder: 'As on the label',
    rhythm: 'How often',
    rhythms: { daily: 'Every day', weekdays: 'Certain days', interval: 'Every few days', asNeeded: 'As needed' },
    days: 'Days',
    everyDays: 'Once every',
    daysUnit: 'days',
    everyDaysHint: 'Counted from the first day.',
    dailyLimit: 'Most in 24 hours',
    dosesUnit: 'doses',
    dailyLimitHint: 'Halewise warns you before you log one more.',
    time: (place: number, total: number): string => (total === 1 ? 'Time' : `Time ${place}`),
    addTime: 'Add a time',
    startDate: 'First day',
    endDate: 'Last day',
    noEnd: 'No end',
    save: 'Save reminder',
    saved: 'Reminder saved',
    fromNowOn: 'Changes apply from now on. Earlier doses stay as they were.',
    delete: 'Delete medicine',
    deleteQuestion: (name: string) => ({
      title: `Delete ${name}?`,
      message:
        'Its whole history of doses goes too. To stop taking it and keep the history, pause it or give it a last day.',
      yes: 'Delete with its history',
    }),
  },

  stock: {
    title: 'Stock',
    start: 'Count your stock',
    startDetail: 'Get one notice before it runs out',
    left: (amount: string): string => `${amount} left`,
    lasts: (days: number): string => (days === 0 ? 'Less than a day' : `Enough for ${count(days, 'day')}`),
    low: (days: number): string => (days === 0 ? 'running out' : `${count(days, 'day')} of stock left`),
    refill: 'Refill',
    amount: 'How many you have now',
    amountHint: 'Tablets, capsules, puffs or millilitres.',
    perDose: 'How many one dose uses',
    warnDays: 'Tell me when this much is left',
    save: 'Save count',
    stop: 'Stop counting',
    stopQuestion: { title: 'Stop counting?', message: 'You will get no refill notice for this medicine.', yes: 'Stop' },
  },

  notices: {
    due: (time: string): string => `Your ${time} medicines`,
    check: (names: string[]): string =>
      names.length > 0 ? `Check what is still due: ${list(names)}.` : 'Check what is still due.',
    moreOnSomeDays: 'Some days have more.',
    dueDiscreet: (time: string) => ({ title: `Your ${time} reminder`, body: 'Open Halewise to check what is due.' }),
    missed: (time: string, names: string[]) => ({
      title: `${time} dose not marked`,
      body: `Not marked: ${list(names)}. Open Halewise to say what happened.`,
    }),
    missedDiscreet: (time: string) => ({
      title: `${time} reminder not marked`,
      body: 'Open Halewise to say what happened.',
    }),
    refill: (name: string, days: number) => ({
      title: `${name} is running low`,
      body: `${days === 0 ? 'Less than a day' : `About ${count(days, 'day')}`} left. Ask for a refill.`,
    }),
  },

  beforeReading: {
    see: 'See those doses',
    title: (doses: number): string => `${count(doses, 'dose')} missed in the two days before`,
    message: (names: string[]): string =>
      `Not marked: ${list(names)}. Mention this to your doctor, and do not take extra to catch up.`,
  },

  report: {
    title: 'Medicines and adherence',
    headings: ['Medicine', 'Dose', 'Schedule now', 'Doses', 'Adherence'],
    asNeeded: (doses: number): string => `${doses} as needed`,
    overall: (percent: string): string =>
      `Overall adherence ${percent}. A dose counts as missed when it was not marked.`,
  },

  unsent: {
    version: (name: string): string => `A change to ${name}`,
    mark: (name: string, date: string, time: string): string => `${name}, dose of ${date} at ${time}`,
    stock: 'A count of medicine stock',
  },
};
