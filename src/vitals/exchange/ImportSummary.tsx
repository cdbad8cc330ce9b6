import type { ImportPlan } from '@halewise/core/vitals/csv/import';
import { MAX_IMPORT_MEGABYTES } from '@halewise/core/vitals/csv/table';
import Check from 'lucide-react-native/icons/check';
import Import from 'lucide-react-native/icons/import';
import type { ReactNode } from 'react';
import { formatWithUnit } from '@/src/alerts/wording';
import { useNow } from '@/src/device/use-now';
import { copy } from '@/src/i18n/copy';
import { formatMoment, formatNumber } from '@/src/i18n/format';
import { Banner } from '@/src/ui/Banner';
import { Card, Rows } from '@/src/ui/Card';
import { Empty } from '@/src/ui/Empty';
import { Stats } from '@/src/ui/Figure';
import { Hint } from '@/src/ui/Hint';
import { Meter } from '@/src/ui/Meter';
import { Row } from '@/src/ui/Row';
import { SectionLabel } from '@/src/ui/SectionLabel';
import { Text } from '@/src/ui/Text';
import { VITAL_ICONS } from '../icons';
import type { ImportStage } from './use-import';

const words = copy.vitals.exchange.import;
const PREVIEWED = 5;

function Counts({ plan, freshLabel }: { plan: ImportPlan; freshLabel: string }): ReactNode {
  const stats = [
    { label: freshLabel, value: formatNumber(plan.fresh.length) },
    { label: words.counts.alreadyHere, value: formatNumber(plan.alreadyHere) },
    { label: words.counts.unreadable, value: formatNumber(plan.unreadable.length) },
  ];
  return (
    <Card>
      <Stats stats={stats} />
    </Card>
  );
}

function FirstReadings({ plan }: { plan: ImportPlan }): ReactNode {
  const now = useNow();
  if (plan.fresh.length === 0) return <Banner tone="accent" icon={Check} title={words.nothingNew} />;
  return (
    <>
      <SectionLabel title={words.preview} />
      <Rows>
        {plan.fresh.slice(0, PREVIEWED).map((reading, place) => (
          <Row
            key={place}
            icon={VITAL_ICONS[reading.type]}
            title={formatWithUnit(reading)}
            detail={formatMoment(reading.takenAt, now)}
          />
        ))}
      </Rows>
    </>
  );
}

export function ImportSummary({ stage }: { stage: ImportStage }): ReactNode {
  switch (stage.name) {
    case 'start':
      return (
        <>
          <Empty icon={Import} {...words.lead} />
          <Hint>{words.needs(MAX_IMPORT_MEGABYTES)}</Hint>
        </>
      );
    case 'working':
      return (
        <Card>
          <Text variant="strong">{words.working}</Text>
          <Meter label={words.working} progress={stage.progress} />
        </Card>
      );
    case 'refused':
      return (
        <>
          <Banner tone="danger" title={words.cannotRead} message={stage.reason} />
          <Hint>{words.needs(MAX_IMPORT_MEGABYTES)}</Hint>
        </>
      );
    case 'preview':
      return (
        <>
          <Counts plan={stage.plan} freshLabel={words.counts.toAdd} />
          <FirstReadings plan={stage.plan} />
        </>
      );
    case 'done':
      return (
        <>
          <Banner tone="accent" icon={Check} title={words.finished(stage.plan.fresh.length)} />
          <Counts plan={stage.plan} freshLabel={words.counts.added} />
        </>
      );
  }
}
