import type { ReactNode } from 'react';
import { View } from 'react-native';
import { copy } from '@/src/i18n/copy';
import { Card } from '@/src/ui/Card';
import { Text } from '@/src/ui/Text';
import { findingId, isMajor, type NamedFinding } from './named-finding';
import { SeverityBadge } from './SeverityBadge';
import { findingExplanation, findingTitle } from './wording';

const words = copy.drugs.findings;

function FindingCard({ finding }: { finding: NamedFinding }): ReactNode {
  const { severity, advice, source } = finding;
  return (
    <Card isUrgent={isMajor(finding)}>
      <View className="gap-2">
        <View className="flex-row">
          <SeverityBadge severity={severity} />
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
