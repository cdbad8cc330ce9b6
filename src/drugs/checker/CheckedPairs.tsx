import { worstFirst, type CheckedPair, type CheckResult } from '@halewise/core/drugs/interaction';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import type { ReactNode } from 'react';
import { useInteractionCheckQuery } from '@/src/api/drugs';
import { copy } from '@/src/i18n/copy';
import { Banner } from '@/src/ui/Banner';
import { Rows } from '@/src/ui/Card';
import { Hint } from '@/src/ui/Hint';
import { QueryView } from '@/src/ui/QueryView';
import { Row } from '@/src/ui/Row';
import { SectionLabel } from '@/src/ui/SectionLabel';
import { useAnnouncement } from '@/src/ui/use-announcement';
import type { ChosenDrug } from '../chosen-drug';
import { FindingCards } from '../findings/FindingCards';
import { isMajor, type NamedFinding } from '../findings/named-finding';

const words = copy.drugs.checker;

const NONE_KNOWN = { icon: CircleQuestionMark, tone: 'blue', detail: words.noneKnown } as const;
const NOT_CHECKED = { icon: CircleSlash, tone: 'caution', detail: words.notChecked } as const;

function namesOf({ positions }: CheckedPair, drugs: ChosenDrug[]): string[] {
  return positions.flatMap((position) => drugs[position]?.name ?? []);
}

function findingsOf(pair: CheckedPair, drugs: ChosenDrug[]): NamedFinding[] {
  return pair.findings.map((finding) => ({
    ...finding,
    keys: pair.positions.map(String),
    names: namesOf(pair, drugs),
  }));
}

function Result({ result, drugs }: { result: CheckResult; drugs: ChosenDrug[] }): ReactNode {
  const { pairs, uncoveredDrugIds } = result;
  const findings = pairs.flatMap((pair) => findingsOf(pair, drugs)).sort(worstFirst);
  const quiet = pairs.filter((pair) => pair.findings.length === 0);
  const uncovered = drugs.filter(({ id }) => uncoveredDrugIds.includes(id)).map(({ name }) => name);
  useAnnouncement(words.announced(findings.length, findings.filter(isMajor).length));

  return (
    <>
      {uncovered.length > 0 && (
        <Banner
          tone="caution"
          icon={CircleSlash}
          title={words.uncovered.title(uncovered)}
          message={words.uncovered.message}
        />
      )}
      <SectionLabel title={words.pairs(pairs.length)} />
      <FindingCards findings={findings} />
      {quiet.length > 0 && (
        <Rows>
          {quiet.map((pair) => (
            <Row
              key={pair.positions.join()}
              title={copy.drugs.findings.together(namesOf(pair, drugs))}
              {...(pair.outcome === 'none_known' ? NONE_KNOWN : NOT_CHECKED)}
            />
          ))}
        </Rows>
      )}
      <Hint>{words.caveat}</Hint>
    </>
  );
}

export function CheckedPairs({ drugs }: { drugs: ChosenDrug[] }): ReactNode {
  const query = useInteractionCheckQuery(drugs.map(({ id }) => id));
  // While a new check loads, the last answer would put its verdicts under the wrong names.
  return (
    <QueryView query={{ ...query, data: query.currentData }}>
      {(result) => <Result result={result} drugs={drugs} />}
    </QueryView>
  );
}
