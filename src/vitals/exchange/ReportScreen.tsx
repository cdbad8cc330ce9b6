import { vitalLog } from '@halewise/core/vitals/reading';
import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import { useMemo, useState, type ReactNode } from 'react';
import { formatValues } from '@/src/alerts/wording';
import { useToday } from '@/src/device/use-now';
import { copy } from '@/src/i18n/copy';
import { WhenHistoryKnown } from '@/src/offline/WhenHistoryKnown';
import { shareReport } from '@/src/report/share-report';
import { useServices } from '@/src/store/hooks';
import { useMonths } from '@/src/store/logs/hooks';
import { Badge } from '@/src/ui/Badge';
import { Button } from '@/src/ui/Button';
import { Rows } from '@/src/ui/Card';
import { ChipStrip, ChoiceChips } from '@/src/ui/Chip';
import { Empty } from '@/src/ui/Empty';
import { Hint } from '@/src/ui/Hint';
import { Page } from '@/src/ui/page/Page';
import { Row } from '@/src/ui/Row';
import { SectionLabel } from '@/src/ui/SectionLabel';
import { useAction } from '@/src/ui/use-action';
import { lastDays } from '../history/period';
import type { VitalHistory } from '../history/vital-history';
import { VITAL_ICONS } from '../icons';
import { usePersonToday } from '../use-person';
import { doctorReport, historiesIn } from './doctor-report';
import { alertsIn } from './vitals-sections';

const words = copy.vitals.exchange.report;
const PERIODS = Object.entries(words.periods).map(([days, label]) => ({ value: Number(days), label }));

function IncludedRow({ history }: { history: VitalHistory }): ReactNode {
  const { type, readings, summary } = history;
  const alerts = alertsIn(history).length;
  return (
    <Row
      icon={VITAL_ICONS[type]}
      title={copy.vitals.names[type]}
      detail={words.line(readings.length, formatValues(summary.average))}
      trailing={alerts > 0 && <Badge tone="danger" label={words.alertCount(alerts)} />}
    />
  );
}

export function ReportScreen(): ReactNode {
  const { device, store } = useServices();
  const today = useToday();
  const person = usePersonToday();
  const months = useMonths(vitalLog);
  const [days, setDays] = useState(30);
  const histories = useMemo(() => historiesIn(months, lastDays(days, today), person), [months, days, today, person]);
  const share = useAction(() =>
    shareReport(device, doctorReport(store.getState(), histories, lastDays(days, today), device.now())),
  );

  return (
    <Page
      overline={copy.vitals.title}
      title={words.title}
      footer={<Button icon={Share} label={words.share} isBusy={share.isBusy} onPress={share.run} />}
    >
      <ChipStrip>
        <ChoiceChips options={PERIODS} value={days} onChange={setDays} />
      </ChipStrip>
      <SectionLabel title={words.contents} />
      {histories.length === 0 ? (
        <WhenHistoryKnown>
          <Empty icon={FileText} {...words.nothing} />
        </WhenHistoryKnown>
      ) : (
        <Rows>
          {histories.map((history) => (
            <IncludedRow key={history.type} history={history} />
          ))}
        </Rows>
      )}
      <Hint>{words.privacy}</Hint>
    </Page>
  );
}
