/** A figure that is not a length of time: "fever for 40 hours" holds no temperature. */
const FIGURE = String.raw`\D{0,10}(\d{2,3}(?:[.,]\d+)?)(?![.,]?\d| ?(?:h\b|hr|hour|min|day|week))`;
const TEMPERATURE = new RegExp(`(?:fever|temperature|temp)${FIGURE}`, 'i');
const PULSE = new RegExp(`(?:pulse|heart ?rate|heart ?beat)${FIGURE}`, 'i');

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

function inWords(bands: Bands): (written: string, figure: string) => string {
  return (written, figure) => bands.find(([from]) => Number(figure.replace(',', '.')) >= from)?.[1] ?? written;
}

/** Turns "temperature of 39.5" into "high fever", and "pulse 130" into "fast heartbeat". */
export function withMeasurementsInWords(text: string): string {
  return text.replace(TEMPERATURE, inWords(TEMPERATURES)).replace(PULSE, inWords(PULSES));
}
