const ESCAPES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&apos;' };

/** Markup that `markup` built, and so is safe to place in more of it. */
export interface Markup {
  readonly source: string;
}

type Part = Markup | Markup[] | string | number | false | null | undefined;

function render(part: Part): string {
  if (part === false || part === null || part === undefined) return '';
  if (Array.isArray(part)) return part.map(render).join('');
  if (typeof part === 'object') return part.source;
  return String(part).replace(/[&<>"']/g, (character) => ESCAPES[character] ?? '');
}

/** A template whose values are escaped, so that what a person typed stays text. */
export function markup(strings: TemplateStringsArray, ...parts: Part[]): Markup {
  return { source: strings.map((literal, place) => literal + render(parts[place])).join('') };
}
