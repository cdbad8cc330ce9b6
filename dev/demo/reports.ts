import type { ReportReason, ReportTarget } from '@halewise/core/moderation/report';
import type { RulingInput } from '@halewise/core/moderation/reported-item';
import type { User } from '@halewise/core/users/user';
import { reviews } from '@halewise/server/care/tables';
import type { Database } from '@halewise/server/database/connect';
import { onlyRow } from '@halewise/server/database/errors';
import { fileReport } from '@halewise/server/moderation/file-report';
import { ruleOn } from '@halewise/server/moderation/rule';
import { subHours } from 'date-fns/subHours';
import { demoId, type Demo } from './demo';
import { toiletId } from './toilet-places';

interface Story extends ReportTarget {
  hoursAgo: number;
  reports: [reason: ReportReason, note?: string][];
  outcome?: RulingInput;
}

export const commentId = (toilet: string, visitor: number): string => demoId(`toilet/${toilet}/comment/${visitor}`);

function storiesWith(reviewId: string): Story[] {
  return [
    {
      kind: 'toilet_comment',
      itemId: commentId('Café Ombú', 1),
      hoursAgo: 2,
      reports: [['abusive', 'It insults the owner and says nothing about the toilet.'], ['abusive']],
    },
    {
      kind: 'toilet',
      itemId: toiletId('Corner kiosk'),
      hoursAgo: 7,
      reports: [['gone', 'The kiosk was pulled down last month.'], ['gone'], ['wrong']],
    },
    { kind: 'review', itemId: reviewId, hoursAgo: 26, reports: [['untrue', 'That was not my experience at all.']] },
    {
      kind: 'toilet',
      itemId: toiletId('Cheap phones, call now'),
      hoursAgo: 28,
      reports: [['spam'], ['gone']],
      outcome: { ruling: 'hide', reason: 'An advert, with no toilet there.' },
    },
    {
      kind: 'toilet_comment',
      itemId: commentId('Playground', 0),
      hoursAgo: 75,
      reports: [['untrue', 'The lock has been mended.']],
      outcome: { ruling: 'dismiss' },
    },
  ];
}

/** Three reported items that wait, one that was hidden and one that was kept. */
export async function seedReports(tx: Database, { parts, people }: Demo, visitors: User[]): Promise<void> {
  const harshest = onlyRow(await tx.select().from(reviews).orderBy(reviews.stars, reviews.targetId).limit(1));
  // The first visitors wrote the comments that are reported.
  const reporters = [...visitors].reverse();

  for (const { kind, itemId, hoursAgo, reports, outcome } of storiesWith(harshest.id)) {
    const at = subHours(parts.now(), hoursAgo);
    for (const [place, reporter] of reporters.entries()) {
      const [reason, note = ''] = reports[place] ?? [];
      if (reason) await fileReport(tx, reporter.id, { kind, itemId, reason, note }, at);
    }
    if (outcome) await ruleOn(tx, { ...outcome, itemId, moderatorId: people.moderator.id }, at);
  }
}
