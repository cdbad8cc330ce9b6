const ORDINAL_ENDINGS = ['th', 'st', 'nd', 'rd'];

function ordinal(number: number): string {
  const isTeen = number > 10 && number < 20;
  return `${number}${(!isTeen && ORDINAL_ENDINGS[number % 10]) || 'th'}`;
}

export const growth = {
  title: 'Growth',
  indicators: {
    weightForAge: 'Weight',
    lengthForAge: 'Length',
    headForAge: 'Head',
    weightForLength: 'Weight for length',
  },
  subjects: {
    weightForAge: 'Weight',
    lengthForAge: 'Length',
    headForAge: 'Head size',
    weightForLength: 'Weight for length',
  },
  percentile: (percentile: number): string => `${ordinal(percentile)} percentile`,
  belowFirst: 'Below the 1st percentile',
  aboveLast: 'Above the 99th percentile',
  birth: 'Birth',
  dueDate: 'Due',
  monthsTick: (months: number): string => `${months} mo`,
  yearsTick: (years: number): string => `${years} yr`,
  steady: {
    female: (name: string): string => `${name} is following her own curve.`,
    male: (name: string): string => `${name} is following his own curve.`,
  },
  firstPoint: 'One point says little. The curve over time matters most.',
  seeNotice: 'See the notice above for what to do.',
  unscored: {
    beforeDueDate: 'Percentiles begin at the due date. Until then, your baby’s team uses charts for early babies.',
    older: 'These percentiles end at two years. Later entries are charted without them.',
    noStandard: 'WHO publishes percentiles for girls and boys only, so entries are charted without them.',
    outsideTable: 'These percentiles cover lengths from 45 to 110 cm.',
  },
  credit: { female: 'WHO Child Growth Standards, girls', male: 'WHO Child Growth Standards, boys' },
  byCorrectedAge: 'by corrected age',
  empty: {
    title: 'Nothing to chart yet',
    message: 'Add a measurement to see it on WHO’s growth curves.',
  },
  chartSummary: (indicator: string, latest: string): string =>
    `${indicator} chart. Latest: ${latest}. Every entry is listed under Measurements.`,
  measurements: 'Measurements',
  atBirth: 'At birth',
  lengthOf: (size: string): string => `Length ${size}`,
  headOf: (size: string): string => `Head ${size}`,
  notices: {
    newbornLoss: (percent: string): string => `${percent}% below birth weight`,
    newbornLossAdvice: 'Losing more than a tenth needs a check of feeding. Call your midwife or doctor today.',
    notRegained: 'Not back to birth weight',
    notRegainedAdvice: 'Most babies are by two weeks. Call your midwife or doctor today.',
    implausible: (subject: string): string => `${subject} looks unlikely`,
    implausibleAdvice: 'Please measure again and check the unit. If it is right, see a doctor today.',
    low: (subject: string): string => `${subject} is below the usual range`,
    high: (subject: string): string => `${subject} is above the usual range`,
    concernAdvice: 'Some healthy babies are. Show this chart to your nurse or doctor this week.',
    severeAdvice: 'It is far enough out to need a check. Speak to your nurse or doctor today.',
    falling: (subject: string): string => `${subject} has fallen across two percentile lines`,
    fallingAdvice: 'Measure again, and show this chart to your nurse or doctor this week.',
  },
  form: {
    add: 'Add a measurement',
    edit: 'Edit measurement',
    date: 'Date',
    weight: 'Weight',
    length: 'Length',
    lengthHint: 'Optional. Measure lying down, from crown to heel.',
    head: 'Head circumference',
    headHint: 'Optional. Around the widest part, just above the eyebrows.',
    vaccines: 'Vaccines given that day',
    save: 'Save measurement',
    unlikely: {
      message: 'Almost no baby of this age measures that. Please check the number and its unit, or measure again.',
      yes: 'It is right, save it',
      no: 'Measure again',
      isHarmless: true,
    },
    delete: 'Delete this measurement',
    deleteQuestion: {
      title: 'Delete this measurement?',
      message: 'Any vaccines ticked with it will show as not given.',
      yes: 'Delete',
    },
  },
  described: (date: string): string => `Growth entry of ${date}`,
};
