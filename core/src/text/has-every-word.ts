import { foldText } from './fold';

/** Whether each word of a search is somewhere in these texts, whatever the case and accents. */
export function hasEveryWord(search: string, texts: (string | null | undefined)[]): boolean {
  if (search === '') return true;
  const searched = foldText(texts.join(' '));
  return foldText(search)
    .split(' ')
    .every((word) => searched.includes(word));
}
