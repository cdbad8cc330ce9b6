import { plainName } from '@halewise/core/my-medicines/plain-name';
import { copy } from '@/src/i18n/copy';
import type { NamedFinding } from './named-finding';

const words = copy.drugs.findings;

function causeOf({ allergy = '', condition }: NamedFinding): string {
  return condition ? copy.drugs.conditions[condition] : allergy;
}

/** Names all that a finding is about: "Warfarin + Advil". */
export function findingTitle(finding: NamedFinding): string {
  const [name = '', other = causeOf(finding)] = finding.names;
  switch (finding.kind) {
    case 'interaction':
    case 'same_ingredient':
    case 'same_kind':
    case 'condition':
      return words.together([name, other]);
    case 'allergy':
    case 'pregnancy':
    case 'breastfeeding':
    case 'weekly':
      return words.titles[finding.kind](name);
  }
}

/** For a screen about one of its medicines: "Major interaction with your Warfarin". */
export function findingHeadline(finding: NamedFinding, medicineKey: string): string {
  const other = finding.names.find((_name, place) => finding.keys[place] !== medicineKey) ?? causeOf(finding);
  switch (finding.kind) {
    case 'interaction':
      return words.headlines.interaction(words.severities[finding.severity], other);
    case 'same_ingredient':
    case 'same_kind':
    case 'allergy':
    case 'condition':
      return words.headlines[finding.kind](other);
    case 'pregnancy':
    case 'breastfeeding':
    case 'weekly':
      return words.headlines[finding.kind];
  }
}

/** What can happen, after naming the ingredient at fault in a brand or a combination. */
export function findingExplanation({ kind, names, ingredients, note }: NamedFinding): string {
  if (kind !== 'interaction' && kind !== 'same_kind') return note;
  const contents = names.flatMap((name, place) => {
    const ingredient = ingredients[place];
    const isPlain = !ingredient || ingredient.startsWith(plainName(name));
    return isPlain ? [] : words.contains(name, ingredient);
  });
  return [...contents, note].join(' ');
}

/** Each text once, as a list when there are several. */
export function asLines(texts: string[]): string {
  const lines = [...new Set(texts)];
  return lines.map((line) => (lines.length > 1 ? `• ${line}` : line)).join('\n');
}
