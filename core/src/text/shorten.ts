const HALF_A_CHARACTER_AT_THE_END = /[\ud800-\udbff]$/;

/** Cuts text to a contract's limit without cutting an emoji in two. */
export function shorten(text: string, maxLength: number): string {
  return text.slice(0, maxLength).replace(HALF_A_CHARACTER_AT_THE_END, '');
}
