import { router } from 'expo-router';
import Activity from 'lucide-react-native/icons/activity';
import FileText from 'lucide-react-native/icons/file-text';
import Pill from 'lucide-react-native/icons/pill';
import type { ReactNode } from 'react';
import { copy } from '@/src/i18n/copy';
import { useAppSelector } from '@/src/store/hooks';
import type { AppState } from '@/src/store/store';
import { Rows } from '@/src/ui/Card';
import { Row } from '@/src/ui/Row';
import { SectionLabel } from '@/src/ui/SectionLabel';

const words = copy.home.firstSteps;

function selectHasNoEntries({ logs, status }: AppState): boolean {
  const months = Object.values(logs).flatMap((log) => Object.values(log));
  return status.hasHistory && months.every((entries) => entries.length === 0);
}

/** Prompts for a person who has entered nothing yet. */
export function FirstSteps(): ReactNode {
  if (!useAppSelector(selectHasNoEntries)) return null;
  return (
    <>
      <SectionLabel title={words.title} />
      <Rows>
        <Row icon={Activity} {...words.reading} onPress={() => router.push('/vitals/add')} />
        <Row icon={Pill} tone="violet" {...words.medicine} onPress={() => router.push('/reminders/new')} />
        <Row icon={FileText} tone="blue" {...words.document} onPress={() => router.push('/documents/new')} />
      </Rows>
    </>
  );
}
