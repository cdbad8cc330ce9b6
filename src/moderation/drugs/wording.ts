import type { Correction, IngredientPair } from '@halewise/core/drugs/editor';
import { capitalised } from '@halewise/core/text/capitalised';
import { localDate } from '@halewise/core/time/calendar';
import { copy } from '@/src/i18n/copy';
import { formatDate, formatTime } from '@/src/i18n/format';

export function pairTitle({ drugA, drugB }: IngredientPair): string {
  return copy.drugs.findings.together([drugA, drugB].map(capitalised));
}

/** Who made an edit, and when. */
export function signatureOf({ by, at }: Correction['edit']): string {
  return copy.drugs.editor.signed(by, formatDate(localDate(new Date(at)), 'medium'), formatTime(at));
}
