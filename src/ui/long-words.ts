/** Such as "hydrochlorothiazide", which would be broken in the middle where other words are not. */
export function hasLongWord(text: string): boolean {
  return /[a-z]{16}/i.test(text);
}
