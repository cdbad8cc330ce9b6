import type { Urgency } from '../check';

/** A pattern of signs. Each list is met by any one of its symptoms, and every part given must be met. */
export interface Pattern {
  any?: string[];
  with?: string[];
  and?: string[];
  severe?: string[];
  /** Began within the hour. */
  abrupt?: string[];
  /** Began hours ago. */
  sudden?: string[];
  /** Began in the last three days. */
  recent?: string[];
  /** Has lasted a day or more. */
  lasting?: string[];
  fromAge?: number;
  underAge?: number;
  isCriticalReading?: true;
}

export interface RedFlag {
  name: string;
  urgency: Exclude<Urgency, 'self_care'>;
  advice: string;
  patterns: Pattern[];
}

export const INFECTION = ['fever', 'rigors', 'low_temperature'];

export function emergency(name: string, advice: string, ...patterns: Pattern[]): RedFlag {
  return { name, urgency: 'emergency', advice, patterns };
}

export function callNow(name: string, advice: string, ...patterns: Pattern[]): RedFlag {
  return { name, urgency: 'see_doctor', advice, patterns };
}
