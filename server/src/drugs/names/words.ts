import type { Route } from '@halewise/core/drugs/medicine';
import { foldText } from '@halewise/core/text/fold';
import { SALT_WORDS } from './salts';

const split = (words: string): string[] => words.split(/\s+/);

export const FORM_WORDS: Record<Route, string[]> = {
  oral: split(
    'oral tablet tablets tab tabs capsule capsules cap caps caplet caplets pill pills syrup chewable lozenge',
  ),
  injection: split('injection injections injectable pen shot infusion iv'),
  inhaled: split('inhaled inhaler inhalation puffer hfa nebuliser nebulizer'),
  nasal: split('nasal nose'),
  transdermal: split('transdermal patch patches gel'),
  topical: split('topical cream ointment gel lotion shampoo'),
  ophthalmic: split('ophthalmic eye eyedrops ointment'),
  otic: split('otic ear'),
  vaginal: split('vaginal pessary ring cream'),
  rectal: split('rectal suppository suppositories enema'),
  implant: split('implant'),
  other: [],
};
export const ANY_FORM_WORD = new Set(Object.values(FORM_WORDS).flat());

const JOINING_WORDS = new Set(split('and with'));
/** These are part of a name, as they often mark another ingredient: Nurofen Plus holds codeine. */
export const VARIANT_WORDS = new Set(split('extra max maximum plus'));
const PACKET_WORDS = new Set(
  split(`mg mcg ug µg g ml meq iu unit units milligrams micrograms er xr xl sr cr dr mr la ir ec cd odt extended delayed
  modified slow release coated regular strength childrens infants liquid solution suspension drops
  spray powder softgel softgels usp generic`),
);

export function wordsOf(name: string): string[] {
  const plain = foldText(name)
    .replace(/['’]/g, '')
    .replace(/\b(extra|max|maximum)[ -]strength/g, 'strength')
    .replace(/#(?= ?\d\b)/g, ' no ') // Tylenol #3
    .replace(/\b([bdk])[ -](\d{1,2})\b/g, '$1$2') // B-12
    .replace(/(\p{L}{3})(\d)/gu, '$1 $2'); // ibuprofen200mg
  return (plain.match(/[\p{L}\p{N}]+/gu) ?? []).filter((word) => !JOINING_WORDS.has(word) || word === plain);
}

/** The words that say which medicine is meant, without its strength, form or salt unless nothing else is left. */
export function keyWordsOf(words: string[]): string[] {
  const named = words.filter((word) => !/^\d/.test(word) && !ANY_FORM_WORD.has(word) && !PACKET_WORDS.has(word));
  const unsalted = named.filter((word) => !SALT_WORDS.has(word));
  return [unsalted, named].find((some) => some.length > 0) ?? words;
}
