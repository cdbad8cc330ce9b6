import type { Reply } from '@halewise/core/symptoms/check';
import type { ReactNode } from 'react';
import { copy } from '@/src/i18n/copy';
import { Badge } from '@/src/ui/Badge';
import { Row } from '@/src/ui/Row';

export function AnswerRow({ answer: { name, reply } }: { answer: { name: string; reply: Reply } }): ReactNode {
  const label = copy.symptoms.questions.replies[reply];
  return <Row title={name} trailing={<Badge label={label} tone={reply === 'yes' ? 'blue' : 'neutral'} />} />;
}
