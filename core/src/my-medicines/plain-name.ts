import { foldText } from '../text/fold';

const NOTE = / ?\(.*\)$/;
// The unit is required: a bare number can name another medicine, as in Tylenol 3.
const STRENGTH = / ?\d[\d.,]* ?(mg|mcg|g|ml|iu|units?|%)$/;

/** A medicine's name without case, accents or a closing strength or note, for comparing with another. */
export function plainName(name: string): string {
  return foldText(name).replace(NOTE, '').replace(STRENGTH, '');
}
