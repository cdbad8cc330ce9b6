import { point, type Point } from './point';

const NUMBER = String.raw`(\d+(?:[.,]\d+)?)`;
const ANGLE = String.raw`([+-])?${NUMBER}(?: ?°(?: ?${NUMBER} ?'(?: ?${NUMBER} ?")?)?)?`;
const GAP = '(?: ?[,;/] ?| )';
const PLAIN = new RegExp(`^${ANGLE}${GAP}${ANGLE}$`);
const LETTERS_AFTER = new RegExp(`^${ANGLE} ?[NS]${GAP}?${ANGLE} ?[EW]$`);
const LETTERS_BEFORE = new RegExp(`^[NS] ?${ANGLE}${GAP}?[EW] ?${ANGLE}$`);
// "34,56" may be one number or two, and "34,5,56" can be split in two ways.
const AMBIGUOUS_COMMAS = /^[+-]?\d+(,\d+){1,2}$/;

function tidy(typed: string): string {
  return typed
    .toUpperCase()
    .replace(/[\u2212\u2013]/g, '-')
    .replace(/º/g, '°')
    .replace(/[′’]/g, "'")
    .replace(/[″”]|''/g, '"')
    .replace(/[()\s]+/g, ' ')
    .trim();
}

function degreesOf([sign, ...parts]: (string | undefined)[], isSouthOrWest: boolean): number {
  const [degrees = 0, minutes = 0, seconds = 0] = parts.map((part = '0') => Number(part.replace(',', '.')));
  if (minutes >= 60 || seconds >= 60) return NaN;
  return (degrees + minutes / 60 + seconds / 3600) * (sign === '-' || isSouthOrWest ? -1 : 1);
}

/** Reads a latitude and then a longitude, as map apps and compasses write them. Anything unclear is null. */
export function parseCoordinates(typed: string): Point | null {
  const text = tidy(typed);
  const parts = PLAIN.exec(text) ?? LETTERS_AFTER.exec(text) ?? LETTERS_BEFORE.exec(text);
  if (!parts || AMBIGUOUS_COMMAS.test(text)) return null;

  const lat = degreesOf(parts.slice(1, 5), text.includes('S'));
  const lng = degreesOf(parts.slice(5, 9), text.includes('W'));
  return point.safeParse({ lat, lng }).data ?? null;
}

/** To about a metre, with decimal points in every locale, as other apps and dispatchers expect. */
export function formatCoordinates({ lat, lng }: Point): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
