import { foldText } from '../../text/fold';
import type { VitalUnit } from '../measures';

// Matched against a whole heading, once its units, filler words and spaces are gone.
const HEADINGS = {
  date: /^(date|day|datetime|timestamp.*|fecha|datum|data|measured|taken|recorded)$/,
  time: /^(time|timeday|hora|heure|uhrzeit|zeit)$/,
  systolic: /^(bloodpressure|bp)?(sys|sbp|systol[a-z]*?|sistolica|upper)(bloodpressure|pressure|bp)?$/,
  diastolic: /^(bloodpressure|bp)?(dia|dbp|diastol[a-z]*?|lower)(bloodpressure|pressure|bp)?$/,
  bp: /^(bp|bloodpressure|pressure|sysdia)$/,
  hr: /^(pulse|pulserate|pul|puls|pulso|pouls|heartrate|hr|pr)$/,
  spo2: /^(spo2|sao2|o2|o2sat|(blood)?oxygen(saturation)?|saturation)$/,
  temp: /^(body)?temp(eratur[ea]?)?$/,
  glucose: /^((blood)?(glucose|sugar)|bg|glucosa|glycemie|blutzucker)$/,
  resp: /^(rr|(resp|respiration|respiratory|breathing|breaths)(rate)?)$/,
  note: /^(notes?|comments?|remarks?|memo|notas?)$/,
  posture: /^(posture|position)$/,
  arm: /^arm$/,
  meal: /^meal$/,
};

export type ColumnKind = keyof typeof HEADINGS;

export interface Column {
  kind: ColumnKind;
  place: number;
  unit?: VitalUnit;
  /** The heading says that its times are UTC. */
  isUtc: boolean;
}

const FILLER_WORDS = new Set(
  'measurement reading value level local utc of at in on and per min mm hg mmhg bpm mg dl mgdl mmol l c f deg celsius fahrenheit'.split(
    ' ',
  ),
);

const UNIT_SPELLINGS: [RegExp, VitalUnit][] = [
  [/mmol/i, 'mmol/L'],
  [/mg.?dl/i, 'mg/dL'],
  [/fahrenheit|[^a-z]f\b/i, '°F'],
  [/celsius|[^a-z]c\b/i, '°C'],
];

/** The unit named in a heading or a cell, for the two vitals that have a choice. */
export function unitNamedIn(text: string): VitalUnit | undefined {
  return UNIT_SPELLINGS.find(([spelling]) => spelling.test(text))?.[1];
}

const isColumnKind = (name: string): name is ColumnKind => name in HEADINGS;

function kindOf(heading: string): ColumnKind | undefined {
  const words = foldText(
    heading
      .replace(/[([].*?[)\]]/g, ' ')
      .replace(/([a-z]{2})([A-Z])/g, '$1 $2')
      .replace('₂', '2'),
  ).split(/[^a-z0-9]+/);
  const name = words.filter((word) => !FILLER_WORDS.has(word)).join('');
  return Object.keys(HEADINGS)
    .filter(isColumnKind)
    .find((kind) => HEADINGS[kind].test(name));
}

/** The columns that we know among a row's cells, if the row is read as a header. */
export function recogniseColumns(headings: string[]): Column[] {
  return headings.flatMap((heading, place) => {
    const kind = kindOf(heading);
    return kind ? { kind, place, unit: unitNamedIn(heading), isUtc: /utc|gmt/i.test(heading) } : [];
  });
}
