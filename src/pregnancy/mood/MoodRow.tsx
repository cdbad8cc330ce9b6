import { moodLog } from '@halewise/core/pregnancy/mood';
import { router } from 'expo-router';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import type { ReactNode } from 'react';
import { formatNearDate } from '@/src/baby/wording';
import { useToday } from '@/src/device/use-now';
import { copy } from '@/src/i18n/copy';
import { useEntries } from '@/src/store/logs/hooks';
import { Row } from '@/src/ui/Row';

const words = copy.pregnancy.mood;

export function MoodRow(): ReactNode {
  const today = useToday();
  const latest = useEntries(moodLog).at(-1);
  const detail = latest ? words.lastAnswered(formatNearDate(latest.date, today)) : words.invitation;
  return (
    <Row
      icon={CloudSun}
      tone="violet"
      title={words.title}
      detail={detail}
      onPress={() => router.push('/pregnancy/mood')}
    />
  );
}
