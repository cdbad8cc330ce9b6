import { severity, worstFirst, type Severity } from '@halewise/core/drugs/interaction';
import { z } from 'zod';
import { readDataFolder } from '../../bundled/data-files';
import { onFirstUse } from '../../bundled/on-first-use';
import { ingredientsIn, memberList } from './groups';

const ruleKind = z.enum(['same_kind', 'interaction']);
export type RuleKind = z.infer<typeof ruleKind>;

const otherSource = z.enum(['FDA', 'ONC', 'NDF-RT', 'INFERRED']);
const SOURCE_NAMES: Record<z.infer<typeof otherSource>, string> = {
  FDA: 'FDA table of enzyme and transporter interactions',
  ONC: 'ONC high-priority list',
  'NDF-RT': 'US Veterans Affairs NDF-RT',
  INFERRED: 'Inferred from how the two medicines act',
};

const writtenRule = z.strictObject({
  kind: ruleKind.default('interaction'),
  between: memberList,
  /** Without it, the rule holds for any two members of `between`. */
  and: memberList.optional(),
  except: memberList.optional(),
  /** For what happens in the gut: the sides that count only when taken by mouth. */
  swallowed: z.array(z.enum(['between', 'and'])).default([]),
  severity,
  note: z.string().min(20).max(500),
  advice: z.string().min(20).max(500),
  /** An ingredient's name stands for its US label. */
  sources: z.array(z.union([otherSource, z.string().lowercase()])).min(1),
});

export interface Rule {
  kind: RuleKind;
  first: string[];
  second: string[];
  /** The ingredients that count only when taken by mouth. */
  swallowed: string[];
  severity: Severity;
  note: string;
  advice: string;
  citedLabels: string[];
  source: string;
}

export interface RulePair {
  drugA: string;
  drugB: string;
  /** The rule's place in the list that was expanded. */
  ruleId: number;
}

const list = new Intl.ListFormat('en-GB');

function toRule(written: z.infer<typeof writtenRule>): Rule {
  const { between, and = between, except = [], swallowed, sources, ...words } = written;
  const excepted = ingredientsIn(except);
  const side = (members: string[]): string[] => [...ingredientsIn(members)].filter((name) => !excepted.has(name));
  const sides = { between: side(between), and: side(and) };
  const citedLabels = sources.filter((source) => !(source in SOURCE_NAMES));
  const names = otherSource.options.filter((source) => sources.includes(source)).map((source) => SOURCE_NAMES[source]);
  if (citedLabels.length > 0) names.unshift(`US labelling for ${list.format(citedLabels)}`);
  return {
    ...words,
    first: sides.between,
    second: sides.and,
    swallowed: swallowed.flatMap((name) => sides[name]),
    citedLabels,
    source: names.join('; '),
  };
}

const breadth = (rule: Rule): number => rule.first.length * rule.second.length;
const kindOrder = (rule: Rule): number => ruleKind.options.indexOf(rule.kind);

/** In order of precedence: the most severe, then "two of the same kind", then the narrowest, whose words fit best. */
export const bundledRules = onFirstUse(() =>
  [...readDataFolder('interactions/rules', z.array(writtenRule)).values()]
    .flat()
    .map(toRule)
    .sort((a, b) => worstFirst(a, b) || kindOrder(a) - kindOrder(b) || breadth(a) - breadth(b)),
);

export function orderedPair(one: string, other: string): { drugA: string; drugB: string } {
  return one < other ? { drugA: one, drugB: other } : { drugA: other, drugB: one };
}

export function pairId(one: string, other: string): string {
  const { drugA, drugB } = orderedPair(one, other);
  return `${drugA}|${drugB}`;
}

/** Every pair that the rules name, each with the first rule that names it. */
export function expandRules(rules: Rule[]): RulePair[] {
  const pairs = new Map<string, RulePair>();
  rules.forEach(({ first, second }, ruleId) => {
    for (const one of first) {
      for (const other of second) {
        const id = pairId(one, other);
        if (one !== other && !pairs.has(id)) pairs.set(id, { ...orderedPair(one, other), ruleId });
      }
    }
  });
  return [...pairs.values()];
}
