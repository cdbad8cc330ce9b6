import { gestationalAge } from '@halewise/core/pregnancy/gestation';
import type { AntenatalVisit } from '@halewise/core/pregnancy/visit';
import type { CalendarDate } from '@halewise/core/time/calendar';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { formatIn, useAdultUnits } from '@/src/baby/units';
import { formatNearDate } from '@/src/baby/wording';
import { copy } from '@/src/i18n/copy';
import { formatNumber, joinDetails } from '@/src/i18n/format';
import { LoggedRow } from '../check-ups/ContactRows';
import { formatMeasured } from '../check-ups/wording';
import type { PregnancyProps } from '../for-pregnancy';

const words = copy.pregnancy.visits;

interface VisitRowProps extends PregnancyProps {
  visit: AntenatalVisit;
  today: CalendarDate;
  purpose?: string;
}

export function VisitRow({ pregnancy, visit, today, purpose }: VisitRowProps): ReactNode {
  const { id, date, weightKg, haemoglobin, urineProtein, notes } = visit;
  const units = useAdultUnits();
  return (
    <LoggedRow
      id={id}
      notes={notes}
      purpose={purpose}
      title={joinDetails(
        copy.pregnancy.week(gestationalAge(pregnancy.dueDate, date).weeks),
        formatNearDate(date, today),
      )}
      detail={joinDetails(
        weightKg ? formatIn(units.weight, weightKg) : null,
        formatMeasured(visit).pressure,
        haemoglobin ? words.haemoglobinOf(formatNumber(haemoglobin)) : null,
        urineProtein && words.proteinOf(words.proteinResults[urineProtein]),
      )}
      onPress={() => router.push(`/pregnancy/visit?entryId=${id}`)}
    />
  );
}
