import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useAppointmentsInfiniteQuery, type When } from '@/src/api/appointments';
import { copy } from '@/src/i18n/copy';
import { formatDate } from '@/src/i18n/format';
import { Empty } from '@/src/ui/Empty';
import { optionsOf } from '@/src/ui/option';
import { QueryListPage } from '@/src/ui/page/QueryListPage';
import { RoundButton } from '@/src/ui/RoundButton';
import { Segments } from '@/src/ui/Segments';
import { AppointmentRow } from './AppointmentRow';

const words = copy.care.appointments;
const VIEWS = optionsOf<When>(['upcoming', 'past'], words.when);
const findCare = { label: copy.care.find.title, onPress: () => router.navigate('/care') };

export function AppointmentsScreen(): ReactNode {
  const [when, setWhen] = useState<When>('upcoming');
  const query = useAppointmentsInfiniteQuery(when);

  return (
    <QueryListPage
      title={words.title}
      actions={<RoundButton icon={Plus} {...findCare} />}
      query={{ ...query, data: query.currentData }}
      sectionOf={({ date }) => formatDate(date, 'monthYear')}
      renderItem={(visit) => <AppointmentRow visit={visit} />}
      empty={<Empty icon={CalendarCheck} tone="blue" {...words.empty[when]} action={findCare} />}
    >
      <Segments options={VIEWS} value={when} onChange={setWhen} />
    </QueryListPage>
  );
}
