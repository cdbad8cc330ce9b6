import { ADHERENCE_DAYS, adherenceOf } from '@halewise/core/reminders/adherence';
import { byName, phaseOf, type Phase } from '@halewise/core/reminders/current-medicines';
import type { DoseEvent } from '@halewise/core/reminders/doses';
import { reminderLog, type Reminder } from '@halewise/core/reminders/reminder';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Pause from 'lucide-react-native/icons/pause';
import Pill from 'lucide-react-native/icons/pill';
import Tablets from 'lucide-react-native/icons/tablets';
import { Fragment, type ReactNode } from 'react';
import { useToday } from '@/src/device/use-now';
import { CheckMark } from '@/src/drugs/review/CheckMark';
import { copy } from '@/src/i18n/copy';
import { joinDetails } from '@/src/i18n/format';
import { useEntries, useIsUnsent } from '@/src/store/logs/hooks';
import { Badge } from '@/src/ui/Badge';
import { Rows } from '@/src/ui/Card';
import { Hint } from '@/src/ui/Hint';
import { SectionLabel } from '@/src/ui/SectionLabel';
import { Text } from '@/src/ui/Text';
import { ofReminder } from '../dose-logs';
import { NoMedicines } from '../NoMedicines';
import { PillRow } from '../PillRow';
import { useStockLevel } from '../stock/stock-levels';
import { useRecentDoses } from '../use-doses';
import { describeSchedule } from '../wording';

const words = copy.reminders;
const PHASES = ['current', 'paused', 'finished'] as const;
// Green reads as done. A lower share is grey, which does not blame.
const LOWEST_GREEN_PERCENT = 80;

function AdherenceBadge({ doses }: { doses: DoseEvent[] }): ReactNode {
  const { percent } = adherenceOf(doses);
  return percent === null ? (
    <Badge tone="neutral" label={words.adherence.none} />
  ) : (
    <Badge tone={percent < LOWEST_GREEN_PERCENT ? 'neutral' : 'accent'} label={words.adherence.percent(percent)} />
  );
}

function MedicineRow({ reminder, doses, phase }: { reminder: Reminder; doses: DoseEvent[]; phase: Phase }): ReactNode {
  const { id, drugName, dose, dailyLimit } = reminder;
  const isUnsent = useIsUnsent(id);
  const stock = useStockLevel(id);
  const isCurrent = phase === 'current';
  const icons = { current: dailyLimit ? Tablets : Pill, paused: Pause, finished: Check };
  return (
    <PillRow
      icon={icons[phase]}
      title={drugName}
      detail={joinDetails(dose, describeSchedule(reminder), isUnsent && copy.common.waitingToSync)}
      trailing={!dailyLimit && (isCurrent || doses.length > 0) && <AdherenceBadge doses={doses} />}
      onPress={() => router.push(`/reminders/${id}`)}
    >
      {isCurrent && stock?.lowSince ? (
        <Text variant="label" color="caution">
          {words.stock.low(stock.daysLeft)}
        </Text>
      ) : null}
      <CheckMark reminderId={id} />
    </PillRow>
  );
}

export function MyMedicinesView(): ReactNode {
  const today = useToday();
  const reminders = byName(useEntries(reminderLog));
  const doses = useRecentDoses();
  if (reminders.length === 0) return <NoMedicines />;

  const sections = PHASES.map((phase) => ({
    phase,
    members: reminders.filter((reminder) => phaseOf(reminder, today) === phase),
  })).filter(({ members }) => members.length > 0);
  return (
    <>
      {sections.map(({ phase, members }) => (
        <Fragment key={phase}>
          <SectionLabel title={words.medicine.phases[phase]} />
          <Rows>
            {members.map((reminder) => (
              <MedicineRow key={reminder.id} reminder={reminder} doses={ofReminder(doses, reminder.id)} phase={phase} />
            ))}
          </Rows>
        </Fragment>
      ))}
      <Hint>{words.adherence.explained(ADHERENCE_DAYS)}</Hint>
    </>
  );
}
