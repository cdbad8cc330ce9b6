import type { ReactNode } from 'react';
import { View } from 'react-native';
import { copy } from '@/src/i18n/copy';
import { Badge } from '@/src/ui/Badge';
import { Card } from '@/src/ui/Card';
import { Text } from '@/src/ui/Text';
import { findingId, isMajor, type NamedFinding } from './named-finding';
import { SeverityBadge } from './SeverityBadge';
import { findingExplanation, findingTitle } from './wording';

const words = copy.drugs.findings;

function FindingCard({ finding }: { finding: NamedFinding }): ReactNode {
  const { kind, severity, advice, source } = finding;
  const isDuplicate = kind === 'same_ingredient' || kind === 'same_kind';
  return (
    <Card isUrgent={isMajor(finding)}>
      <View className="gap-2">
        <View className="flex-row flex-wrap gap-2">
          <SeverityBadge severity={severity} />
          {isDuplicate && <Badge tone="neutral" label={words.duplicates[kind]} />}
        </View>
        <Text role="heading" variant="heading">
          {findingTitle(finding)}
        </Text>
        <Text>{findingExplanation(finding)}</Text>
        <View>
          <Text variant="strong">{words.whatToDo}</Text>
          <Text>{advice}</Text>
        </View>
        {source ? <Text variant="caption">{words.source(source)}</Text> : null}
      </View>
    </Card>
  );
}

export function FindingCards({ findings }: { findings: NamedFinding[] }): ReactNode {
  return findings.map((finding) => <FindingCard key={findingId(finding)} finding={finding} />);
}
