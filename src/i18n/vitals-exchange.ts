import { count } from './plural';

const readings = (amount: number): string => count(amount, 'reading');

export const vitalsExchange = {
  menu: 'Share or import',
  exportCsv: { label: 'Export a spreadsheet', detail: 'Every reading, as a CSV file' },

  report: {
    title: 'Report for the doctor',
    detail: 'Charts, averages and alerts as a PDF',
    periods: { 14: '2 weeks', 30: '1 month', 90: '3 months', 365: '1 year' },
    contents: 'In this report',
    share: 'Share the PDF',
    privacy:
      'It is made on this phone, with your medicines, allergies, conditions and any pregnancy. Only you decide who gets it.',
    nothing: { title: 'No readings in this period', message: 'Choose a longer period, or add a reading first.' },
    line: (amount: number, average: string): string => `${readings(amount)} · average ${average}`,
    alertCount: (amount: number): string => count(amount, 'alert'),
    pdfTitle: 'Health report',
    born: (date: string): string => `born ${date}`,
    period: (from: string, to: string): string => `${from} to ${to}`,
    readings: 'Home readings',
    summaryHeadings: ['Vital', 'Readings', 'Lowest', 'Average', 'Highest', 'Alerts'],
    chartKey: 'Dashed lines are warning limits, the shaded band is the patient’s usual range, and red dots are alerts.',
    adrift: (vital: string, direction: 'up' | 'down', days: number): string =>
      `${vital} has been ${direction === 'up' ? 'above' : 'below'} the usual range for ${count(days, 'day')}.`,
    homePressure: 'Home pressure, last seven days',
    homeVerdict: (isRaised: boolean, limit: string): string =>
      `${isRaised ? 'At or above' : 'Below'} the home limit of ${limit}. The first day is left out.`,
    alerts: 'Alerts',
    alertHeadings: ['When', 'Reading', 'Level', 'Note'],
    noAlerts: 'No reading was outside its limits.',
    moreAlerts: (amount: number): string => `And ${amount} more. Critical alerts and the newest are listed first.`,
  },

  import: {
    title: 'Import readings',
    detail: 'From another app’s CSV export',
    lead: {
      title: 'Bring your history along',
      message:
        'Export a CSV file from your monitor’s app or a spreadsheet. You will see what it holds before anything is added.',
    },
    choose: 'Choose a file',
    chooseAnother: 'Choose another file',
    needs: (megabytes: number): string =>
      `The file needs a header row with a date and at least one vital, and may be up to ${megabytes} MB.`,
    working: 'Working through the file',
    cannotRead: 'We could not import this file',
    tooLarge: (megabytes: number): string =>
      `It is larger than ${megabytes} MB. Export a shorter period and try again.`,
    fileProblems: {
      empty: 'The file is empty.',
      not_text: 'It is not UTF-8 text. Save it from your spreadsheet as “CSV UTF-8”.',
      no_header: 'It has no header row that names its columns, such as Date, Systolic and Pulse.',
      no_vitals: 'None of its columns is a pressure, pulse, oxygen, temperature, glucose or breathing rate.',
      no_date: 'It has no date column, so we cannot tell when the readings were taken.',
      repeated_vital: 'Two of its columns hold the same vital. Put each reading on a row of its own, with its time.',
    },
    noReadings: 'No row holds a whole reading.',
    dateQuestion: (example: string): string => `Which date is ${example}?`,
    dateOrders: { 'day-first': 'The day comes first', 'month-first': 'The month comes first' },
    unitQuestion: (example: string): string => `Which unit is the glucose of ${example} in?`,
    counts: { toAdd: 'To add', added: 'Added', alreadyHere: 'Already here', unreadable: 'Unreadable' },
    preview: 'The first readings',
    unreadableRows: 'Rows we could not read',
    row: (rowNumber: number): string => `Row ${rowNumber}`,
    rowProblems: {
      extra_cells: (): string => 'It has more cells than the header has columns.',
      no_measurement: (): string => 'It holds no measurement.',
      bad_date: (text: string): string => (text ? `“${text}” is not a date we can read.` : 'It has no date.'),
      future_date: (text: string): string => `“${text}” is still to come.`,
      long_note: (): string => 'Its note is longer than 500 characters.',
      half_pressure: (): string => 'It has only one of the two pressure numbers.',
      not_a_number: (text: string): string => `“${text}” is not a number.`,
      impossible: (rule: string): string => rule,
    },
    add: (amount: number): string => `Add ${readings(amount)}`,
    finished: (amount: number): string => `${readings(amount)} added`,
    nothingNew: 'You already have every reading in this file',
  },
};
