/** A figure that is not a length of time: "fever for 40 hours" holds no temperature. */
const FIGURE = String.raw`\D{0,10}(\d{1,3}(?:[.,]\d+)?)(?![.,]?\d| ?(?:h\b|hr|hour|min|day|week|month|year|times))`;

type Bands = [from: number, words: string][];

/** Degrees Fahrenheit, then Celsius. A normal figure names no symptom. */
const TEMPERATURES: Bands = [
  [102, 'high fever'],
  [100.4, 'fever'],
  [99.1, 'slight fever'],
  [96.8, ''],
  [70, 'low temperature'],
  [39, 'high fever'],
  [38, 'fever'],
  [37.3, 'slight fever'],
  [36, ''],
  [25, 'low temperature'],
];

const PULSES: Bands = [
  [100, 'fast heartbeat'],
  [60, ''],
  [20, 'slow heartbeat'],
];

const SUGARS_IN_MG: Bands = [
  [200, 'high sugar'],
  [70, ''],
  [34, 'low sugar'],
];

const SUGARS_IN_MMOL: Bands = [
  [11.1, 'high sugar'],
  [3.9, ''],
  [1, 'low sugar'],
];

const LOWER_PRESSURES: Bands = [[90, 'high blood pressure reading']];

const UPPER_PRESSURES: Bands = [
  [140, 'high blood pressure reading'],
  [90, ''],
  [40, 'low blood pressure'],
];

const SATURATIONS: Bands = [
  [94, ''],
  [40, 'low oxygen'],
];

const SUGAR = '(?:blood )?(?:sugar|glucose)';
const PRESSURE = '(?:blood pressure|bp)';

function figureAfter(names: string, unit = ''): RegExp {
  return new RegExp(String.raw`\b(?:high |low )?(?:${names})${FIGURE}${unit}`, 'i');
}

const MEASUREMENTS: [RegExp, Bands][] = [
  [figureAfter('fever|temperature|temp'), TEMPERATURES],
  [figureAfter('pulse|heart ?rate|heart ?beat'), PULSES],
  [figureAfter(SUGAR, ' ?mg(?:/dl)?'), [...SUGARS_IN_MG, [0, 'low sugar']]],
  [figureAfter(SUGAR, ' ?mmol(?:/l)?'), SUGARS_IN_MMOL],
  [figureAfter(SUGAR), [...SUGARS_IN_MG, ...SUGARS_IN_MMOL]],
  [figureAfter(String.raw`${PRESSURE}\D{0,10}\d+ ?(?:/|over)`), LOWER_PRESSURES],
  [figureAfter(PRESSURE), UPPER_PRESSURES],
  [figureAfter('oxygen(?: saturation)?|sats|spo2|o2'), SATURATIONS],
];

function inWords(bands: Bands): (written: string, figure: string) => string {
  return (written, figure) => bands.find(([from]) => Number(figure.replace(',', '.')) >= from)?.[1] ?? written;
}

/** Turns "temperature of 39.5" into "high fever", and "pulse 130" into "fast heartbeat". */
export function withMeasurementsInWords(text: string): string {
  return MEASUREMENTS.reduce((worded, [pattern, bands]) => worded.replace(pattern, inWords(bands)), text);
}
