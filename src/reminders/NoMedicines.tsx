import { router } from 'expo-router';
import Pill from 'lucide-react-native/icons/pill';
import type { ReactNode } from 'react';
import { copy } from '@/src/i18n/copy';
import { WhenHistoryKnown } from '@/src/offline/WhenHistoryKnown';
import { Empty } from '@/src/ui/Empty';

export function NoMedicines(): ReactNode {
  const { title, message, action } = copy.reminders.empty;
  const add = { label: action, onPress: () => router.push('/reminders/new') };
  return (
    <WhenHistoryKnown>
      <Empty icon={Pill} tone="violet" title={title} message={message} action={add} />
    </WhenHistoryKnown>
  );
}
