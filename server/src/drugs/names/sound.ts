/** Spellings that people write for one another because they sound alike. */
const SOUND_ALIKES: [RegExp, string][] = [
  [/ph/g, 'f'],
  [/^x|z|c(?=[eiy])/g, 's'],
  [/ch|ck|c|q/g, 'k'],
  [/th/g, 't'],
  [/[aeiouy]+/g, 'a'],
  [/(.)\1+/g, '$1'],
  [/a$/, ''],
];

export function soundOf(word: string): string {
  return SOUND_ALIKES.reduce((sound, [from, to]) => sound.replace(from, to), word);
}
