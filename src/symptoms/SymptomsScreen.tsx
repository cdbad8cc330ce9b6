import type { SymptomCheck } from '@halewise/core/symptoms/check';
import { router } from 'expo-router';
import Siren from 'lucide-react-native/icons/siren';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactNode } from 'react';
import { usePastChecksInfiniteQuery } from '@/src/api/symptoms';
import { useNow } from '@/src/device/use-now';
import { copy } from '@/src/i18n/copy';
import { formatAge, joinDetails } from '@/src/i18n/format';
import { Badge } from '@/src/ui/Badge';
import { Banner } from '@/src/ui/Banner';
import { Button } from '@/src/ui/Button';
import { Empty } from '@/src/ui/Empty';
import { QueryListPage } from '@/src/ui/page/QueryListPage';
import { Row } from '@/src/ui/Row';
import { SectionLabel } from '@/src/ui/SectionLabel';
import { Disclaimer } from './result/Disclaimer';
import { listNames, URGENCY_TONES } from './wording';

const words = copy.symptoms;

function CheckRow({ check, now }: { check: SymptomCheck; now: Date }): ReactNode {
  const { urgency } = check.result;
  return (
    <Row
      title={listNames(check.symptoms)}
      detail={joinDetails(formatAge(check.createdAt, now), check.isForSomeoneElse && words.who.someoneElse)}
      trailing={<Badge label={words.result.urgencies[urgency]} tone={URGENCY_TONES[urgency]} />}
      onPress={() => router.push(`/symptoms/${check.id}`)}
    />
  );
}

export function SymptomsScreen(): ReactNode {
  const now = useNow();
  return (
    <QueryListPage<SymptomCheck>
      title={words.title}
      subtitle={words.subtitle}
      query={usePastChecksInfiniteQuery()}
      renderItem={(check) => <CheckRow check={check} now={now} />}
      empty={<Empty icon={Stethoscope} {...words.noChecks} />}
      below={<Disclaimer />}
      footer={<Button label={words.start} onPress={() => router.push('/symptoms/new')} />}
    >
      <Banner
        tone="danger"
        icon={Siren}
        {...words.dontWait}
        actions={[{ label: copy.common.callAmbulance, onPress: () => router.push('/ambulance') }]}
      />
      <SectionLabel title={words.history} />
    </QueryListPage>
  );
}
