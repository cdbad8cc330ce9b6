import { gestationDays, PRETERM_BEFORE_DAYS } from '@halewise/core/pregnancy/gestation';
import type { CalendarDate } from '@halewise/core/time/calendar';
import { router } from 'expo-router';
import Baby from 'lucide-react-native/icons/baby';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Weight from 'lucide-react-native/icons/weight';
import type { ReactNode } from 'react';
import { copy } from '@/src/i18n/copy';
import { Rows } from '@/src/ui/Card';
import { Row } from '@/src/ui/Row';
import type { PregnancyProps } from '../for-pregnancy';
import { SummaryRow } from '../report/SummaryRow';
import { usePregnancyRecords } from '../select';
import { NextVisitRow } from '../visits/NextVisitRow';

const { visits, questions, weight, birth } = copy.pregnancy;

export function TrackingRows({ pregnancy, today }: PregnancyProps & { today: CalendarDate }): ReactNode {
  const unasked = usePregnancyRecords(pregnancy.id).questions.filter(({ isAsked }) => !isAsked);
  const isAtTerm = gestationDays(pregnancy.dueDate, today) >= PRETERM_BEFORE_DAYS;
  return (
    <Rows>
      {isAtTerm && <Row icon={Baby} tone="rose" title={birth.title} onPress={() => router.push('/pregnancy/birth')} />}
      <NextVisitRow pregnancy={pregnancy} />
      <Row icon={Stethoscope} {...visits.all} onPress={() => router.push('/pregnancy/visits')} />
      <Row
        icon={MessageCircleQuestionMark}
        tone="violet"
        title={questions.title}
        detail={questions.summary(unasked.length)}
        onPress={() => router.push('/pregnancy/questions')}
      />
      <Row
        icon={Weight}
        title={weight.title}
        detail={weight.hubDetail}
        onPress={() => router.push('/pregnancy/weight')}
      />
      <SummaryRow id={pregnancy.id} />
    </Rows>
  );
}
