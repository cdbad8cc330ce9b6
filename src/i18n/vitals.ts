import { vitalsCheck } from './vitals-check';
import { vitalsExchange } from './vitals-exchange';

export const vitals = {
  title: 'Vitals',
  names: {
    bp: 'Blood pressure',
    hr: 'Heart rate',
    spo2: 'Oxygen',
    temp: 'Temperature',
    glucose: 'Glucose',
    resp: 'Breathing',
  },
  postures: { seated: 'Seated', lying: 'Lying', standing: 'Standing' },
  arms: { left: 'Left arm', right: 'Right arm' },
  meals: {
    fasting: 'Fasting',
    before_meal: 'Before a meal',
    one_hour_after: '1 h after food',
    two_hours_after: '2 h after food',
  },
  addReading: 'Add a reading',
  noReading: 'No readings yet',
  savedInRange: (amount: number): string =>
    amount === 1 ? 'Reading saved. It is in range.' : 'Readings saved. They are in range.',

  form: {
    editTitle: 'Edit reading',
    upper: 'Upper (systolic)',
    lower: 'Lower (diastolic)',
    pulse: 'Pulse',
    time: 'Time',
    day: 'Day',
    now: (time: string): string => `Now, ${time}`,
    how: 'How you measured',
    note: 'Note',
    save: 'Save reading',
    saveAll: (amount: number): string => `Save ${amount} readings`,
    leaveOut: (vital: string) => ({
      title: `Leave out ${vital.toLowerCase()}?`,
      message: 'What you typed there cannot be saved as it stands.',
      yes: 'Save without it',
      no: 'Keep editing',
      isHarmless: true,
    }),
    didYouMean: (values: string): string => `Did you mean ${values}?`,
    use: (values: string): string => `Use ${values}`,
    delete: 'Delete reading',
    deleteQuestion: {
      title: 'Delete this reading?',
      message: 'It will be removed from all your phones.',
      yes: 'Delete',
    },
    tips: {
      bp: 'Sit quietly for five minutes first, arm at heart level.',
      hr: 'Rest first, then count the beats at your wrist for a minute.',
      spo2: 'Use a warm, still finger and wait for the number to settle.',
      temp: 'Wait a quarter of an hour after a hot or cold drink.',
      glucose: 'Wash and dry your hands before you test.',
      resp: 'At rest, count each rise of the chest for a full minute.',
    },
  },

  reading: {
    fixTypo: 'Fix a typo',
    measureAgain: 'Measure again',
    details: 'This reading',
    enteredLater: 'Entered later',
    unsent: 'Waiting to sync',
    crossed: (measure: string, direction: 'low' | 'high', limit: string): string =>
      `${measure} ${direction === 'low' ? 'fell below' : 'reached or passed'} your limit of ${limit}.`,
    history: { title: 'Chart and history', detail: 'See it among your other readings' },
  },

  check: vitalsCheck,
  exchange: vitalsExchange,
  more: 'Keeping watch',

  drift: {
    titles: {
      bp: 'Your pressure is climbing',
      hr: 'Your pulse is climbing',
      spo2: 'Your oxygen is slipping',
      temp: 'Your temperature is climbing',
      glucose: 'Your glucose is climbing',
      resp: 'Your breathing is getting faster',
    },
    words: { up: 'Rising', down: 'Falling' },
    why: (direction: 'up' | 'down', days: number): string =>
      `It has been ${direction === 'up' ? 'above' : 'below'} your usual ${days > 1 ? `for ${days} days` : 'lately'}.`,
    next: 'Measure daily, and tell your doctor if it goes on.',
  },

  history: {
    ranges: { day: 'Day', fortnight: '2 weeks', quarter: '3 mo', year: 'Year', all: 'All' },
    usual: 'Your usual',
    lowest: 'Lowest',
    average: 'Average',
    highest: 'Highest',
    chart: (vital: string, lowest: string, highest: string): string =>
      `Chart of ${vital.toLowerCase()}, from ${lowest} to ${highest}. The list below holds each reading.`,
    empty: { title: 'Nothing in this period', message: 'Choose a longer one, or add a reading.' },
    tooLittle: (days: number): string =>
      `Too little data to know your usual range. It appears once you have measured on ${days} days in four weeks.`,
    sevenDays: '7-day average',
    mornings: 'Mornings',
    evenings: 'Evenings',
    raised: (limit: string): string => `At or above ${limit}, the limit for home readings. Show this to your doctor.`,
    notRaised: (limit: string): string => `Below ${limit}, the limit for home readings.`,
    needsDays: (days: number): string =>
      `Measure morning and evening on ${days} days of a week to see your home average.`,
    glucoseTargets: 'Targets in pregnancy',
    below: (value: string): string => `< ${value}`,
    targetsHint: (unit: string): string => `In ${unit}, for diabetes in pregnancy. They are targets, not alarms.`,
    onTarget: 'On target',
    aboveTarget: 'Above target',
  },

  followUp: {
    signsQuestion: 'Do you have any of these?',
    signs: 'A severe headache, blurred sight, pain high in the belly, dizziness or vomiting.',
    hasSigns: 'Yes, I do',
    hasNoSigns: 'None of them',
    remindIn: (minutes: number): string => `Remind me in ${minutes} minutes`,
    remindDetail: 'To measure again',
    measureIn: (countdown: string): string => `Measure again in ${countdown}`,
    measureNow: 'Time to measure again',
    acknowledgeDetail: 'Takes the alert off Home',
    notice: (vital: string): string => `Take another ${vital.toLowerCase()} reading to see how you are now.`,
    discreetNotice: { title: 'Halewise reminder', body: 'Open the app to see what is due.' },
  },

  pastAlerts: {
    title: 'Past alerts',
    detail: 'Every reading outside its limits',
    empty: { title: 'No alerts so far', message: 'A reading outside its limits will be listed here.' },
  },

  reminders: {
    title: 'Reminders to measure',
    summary: (amount: number): string => (amount === 0 ? 'None set' : `${amount} a day`),
    empty: { title: 'Make it a habit', message: 'Regular readings are what let Halewise notice a change early.' },
    add: 'Add a reminder',
    edit: 'Change the reminder',
    vital: 'Vital',
    everyDayAt: (time: string): string => `Every day at ${time}`,
    notice: (vital: string) => ({
      title: `Time to measure your ${vital.toLowerCase()}`,
      body: 'Tap to add the reading.',
    }),
  },

  thresholds: {
    title: 'Alert thresholds',
    lead: 'Change these only as your doctor advises. Past readings keep the level they had.',
    measures: {
      systolic: 'Upper pressure',
      diastolic: 'Lower pressure',
      hr: 'Heart rate',
      spo2: 'Oxygen',
      temp: 'Temperature',
      glucose: 'Glucose',
      resp: 'Breathing',
    },
    standard: 'Standard',
    forAge: 'Standard for your age',
    personal: 'Personal',
    withMaternal: (summary: string): string => `${summary}, with pregnancy limits`,
    maternal: {
      title: 'Pregnancy limits apply too',
      message: 'Until six weeks after a pregnancy they can raise an alert, whatever you set here.',
    },
    limit(name: 'critLow' | 'warnLow' | 'warnHigh' | 'critHigh', isInclusive: boolean): string {
      const above = isInclusive ? 'from' : 'above';
      return {
        critLow: 'Critical below',
        warnLow: 'Warn below',
        warnHigh: `Warn ${above}`,
        critHigh: `Critical ${above}`,
      }[name];
    },
    noLimit: 'No limit',
    blankHint: 'An empty field keeps the standard limit shown in it.',
    outOfOrder: 'Keep the limits in order, counting the standard ones too.',
    reset: 'Reset to standard',
    loosenQuestion: {
      title: 'Loosen a critical limit?',
      message:
        'Readings that call for emergency care today would no longer do so. Do this only if your doctor has told you to.',
      yes: 'Loosen it',
    },
  },
};
