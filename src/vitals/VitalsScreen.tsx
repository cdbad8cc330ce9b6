import { measureReminderLog } from '@halewise/core/vitals/measure-reminder';
import { vitalType } from '@halewise/core/vitals/measures';
import { vitalLog } from '@halewise/core/vitals/reading';
import { router } from 'expo-router';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Plus from 'lucide-react-native/icons/plus';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { OpenAlertBanner } from '@/src/alerts/OpenAlertBanner';
import { copy } from '@/src/i18n/copy';
import { SyncNotice } from '@/src/offline/SyncNotice';
import { WhenHistoryKnown } from '@/src/offline/WhenHistoryKnown';
import { useServices } from '@/src/store/hooks';
import { useEntries, useMonths } from '@/src/store/logs/hooks';
import { Button } from '@/src/ui/Button';
import { Rows } from '@/src/ui/Card';
import { Grid } from '@/src/ui/Grid';
import { Page } from '@/src/ui/page/Page';
import { Row } from '@/src/ui/Row';
import { SectionLabel } from '@/src/ui/SectionLabel';
import { useDrifts } from './drift';
import { DriftNotices } from './DriftNotices';
import { ExchangeButton } from './exchange/ExchangeButton';
import { useThresholdsSummary } from './thresholds/summary';
import { VitalCard } from './VitalCard';

const words = copy.vitals;

function VitalCards(): ReactNode {
  const drifts = useDrifts();
  const hasReadings = Object.keys(useMonths(vitalLog)).length > 0;
  const cards = (
    <Grid columns={2}>
      {vitalType.options.map((type) => (
        <VitalCard key={type} type={type} drift={drifts.find((drift) => drift.type === type)} />
      ))}
    </Grid>
  );
  return hasReadings ? cards : <WhenHistoryKnown>{cards}</WhenHistoryKnown>;
}

export function VitalsScreen(): ReactNode {
  const { sync } = useServices();
  const reminders = useEntries(measureReminderLog);
  const thresholds = useThresholdsSummary();
  const actions = (
    <>
      <ExchangeButton />
      <Button
        size="small"
        icon={Plus}
        label={copy.common.add}
        spokenLabel={words.addReading}
        onPress={() => router.push('/vitals/add')}
      />
    </>
  );

  return (
    <Page isRoot title={words.title} actions={actions} onRefresh={sync.run}>
      <OpenAlertBanner />
      <DriftNotices />
      <SyncNotice />
      <VitalCards />
      <Rows>
        <Row
          icon={ClipboardCheck}
          title={words.check.title}
          detail={words.check.invitation}
          onPress={() => router.push('/vitals/check')}
        />
      </Rows>
      <SectionLabel title={words.more} />
      <Rows>
        <Row
          icon={TriangleAlert}
          tone="danger"
          title={words.pastAlerts.title}
          detail={words.pastAlerts.detail}
          onPress={() => router.push('/vitals/alerts')}
        />
        <Row
          icon={SlidersHorizontal}
          tone="blue"
          title={words.thresholds.title}
          detail={thresholds}
          onPress={() => router.push('/thresholds')}
        />
        <Row
          icon={AlarmClock}
          tone="violet"
          title={words.reminders.title}
          detail={words.reminders.summary(reminders.length)}
          onPress={() => router.push('/vitals/reminders')}
        />
      </Rows>
    </Page>
  );
}
