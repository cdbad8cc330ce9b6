import { foldText } from '../text/fold';

// The unit is required: a bare number can name another medicine, as in Tylenol 3.
const STRENGTH = / ?\d[\d.,]* ?(mg|mcg|g|ml|iu|units?|%)$/;

/** A medicine's name without case, accents or a closing strength, for telling whether two names mean the same. */
export function plainName(name: string): string {
  return foldText(name).replace(STRENGTH, '');
}
