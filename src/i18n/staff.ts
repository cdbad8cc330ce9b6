import { count } from './plural';

export const staff = {
  tabs: { index: 'Today', records: 'Records', doctors: 'Doctors', team: 'Team' },
  amountErrors: {
    unreadable: 'Enter the amount in figures, such as 2400 or 2400.50.',
    ambiguous: 'That mark could mean thousands or decimals. Leave it out, or give two decimals.',
  },

  today: {
    publish: { title: 'Publish a report or invoice', detail: "Scan or type the patient's ID code" },
    waiting: 'Waiting for an answer',
    noneWaiting: { title: 'Every request is answered', detail: 'New ones appear here.' },
    allRequests: (amount: string): string => `See all ${amount}`,
    visits: 'Visits',
    day: 'Day',
    dayBefore: 'The day before',
    dayAfter: 'The day after',
    noVisits: { title: 'No visits on this day', message: 'Confirmed requests are listed here by their time.' },
  },

  visit: {
    title: 'Visit',
    reason: 'Reason',
    moves: {
      confirm: 'Confirm',
      decline: 'Decline',
      complete: 'Mark completed',
      miss: 'Mark missed',
      'call-off': 'Cancel visit',
    },
    done: {
      confirm: 'Confirmed. The patient has been told.',
      decline: 'Declined. The time is open again.',
      complete: 'Marked as completed',
      miss: 'Marked as missed',
      'call-off': 'Cancelled. The patient has been told.',
    },
    questions: {
      decline: {
        title: 'Decline this request?',
        message: 'The patient will read your reason.',
        yes: 'Decline request',
      },
      'call-off': { title: 'Cancel this visit?', message: 'The patient will read your reason.', yes: 'Yes, cancel it' },
    },
  },

  doctors: {
    add: 'Add a doctor',
    empty: { title: 'No doctors yet', message: 'Add your doctors and their hours, and patients can book them.' },
    practising: 'Seeing patients',
    retired: 'Retired',
    edit: 'Edit doctor',
    name: 'Name',
    nameHint: 'As patients will see it, such as Dr Ana Ferreira.',
    fee: 'Fee for a visit',
    currency: 'Currency',
    currencyHint: 'A three-letter code, such as USD.',
    retire: 'Retire this doctor',
    retireQuestion: {
      title: 'Retire this doctor?',
      message: 'Patients will no longer find or book them. Past visits and reviews are kept.',
      yes: 'Retire',
    },
    retiredMessage: 'Patients cannot find or book this doctor.',
    reinstate: 'Bring back',
  },

  slots: {
    title: 'Slots',
    statuses: { open: 'Open', held: 'Held', booked: 'Booked', blocked: 'Blocked' },
    hint: 'Tap a slot to block it, to open it again, or to see who has it.',
    empty: { title: 'No slots ahead', message: 'Add weekly hours, and patients can book them.' },
    add: 'Add weekly hours',
    remove: 'Remove unused slots',
    removeQuestion: {
      title: 'Remove the unused slots?',
      message: 'Every open or blocked slot ahead goes. Requests and booked visits stay.',
      yes: 'Remove',
    },
  },

  pattern: {
    weekdays: 'Days',
    from: 'From',
    to: 'Until',
    minutes: 'Each visit takes',
    inMinutes: (minutes: number): string => `${minutes} min`,
    firstDay: 'Starting on',
    weeks: 'Repeat for',
    inWeeks: (weeks: number): string => count(weeks, 'week'),
    zone: (timeZone: string): string =>
      `Times follow the clock in ${timeZone.replace(/_/g, ' ')}, also when it changes.`,
    submit: 'Add slots',
    added: (added: number, overlapping: number): string =>
      `${count(added, 'slot')} added.${overlapping > 0 ? ` ${overlapping} left out for overlapping others.` : ''}`,
  },

  facility: { title: 'Facility details' },
};
