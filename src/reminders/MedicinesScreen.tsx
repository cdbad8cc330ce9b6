import { router, useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { MedicineWarningBanner } from '@/src/drugs/review/MedicineWarningBanner';
import { MyFindingsView } from '@/src/drugs/review/MyFindingsView';
import { copy } from '@/src/i18n/copy';
import { SyncNotice } from '@/src/offline/SyncNotice';
import { useServices } from '@/src/store/hooks';
import { Button } from '@/src/ui/Button';
import { ChipStrip, ChoiceChips } from '@/src/ui/Chip';
import { Page } from '@/src/ui/page/Page';
import { RoundButton } from '@/src/ui/RoundButton';
import { useIsLargeText } from '@/src/ui/use-is-large-text';
import { useIsNarrow } from '@/src/ui/use-is-narrow';
import { DosesView } from './doses/DosesView';
import { MyMedicinesView } from './medicines/MyMedicinesView';
import { useDoseButtons } from './notices/use-dose-buttons';

const words = copy.reminders;

/** One chip each. `/medicines?view=` opens one by its value. */
const VIEWS = [
  { value: 'doses', label: words.views.doses, Content: DosesView },
  { value: 'medicines', label: words.views.medicines, Content: MyMedicinesView },
  { value: 'interactions', label: copy.drugs.myReview.view, Content: MyFindingsView },
] as const;

/** It loses its label where that would not share a line with the title. */
function AddButton(): ReactNode {
  const isNarrow = useIsNarrow();
  const isLargeText = useIsLargeText();
  const add = (): void => router.push('/reminders/new');
  if (isNarrow || isLargeText) return <RoundButton icon={Plus} label={words.add} onPress={add} />;
  return <Button size="small" icon={Plus} label={copy.common.add} spokenLabel={words.add} onPress={add} />;
}

export function MedicinesScreen(): ReactNode {
  const { sync } = useServices();
  const { view } = useLocalSearchParams<{ view?: string }>();
  const { value, Content } = VIEWS.find((candidate) => candidate.value === view) ?? VIEWS[0];
  useDoseButtons();

  const actions = (
    <>
      <RoundButton icon={Search} label={words.search} onPress={() => router.push('/drugs')} />
      <AddButton />
    </>
  );
  return (
    <Page isRoot title={words.title} actions={actions} onRefresh={sync.run}>
      <ChipStrip>
        <ChoiceChips options={[...VIEWS]} value={value} onChange={(chosen) => router.setParams({ view: chosen })} />
      </ChipStrip>
      {value !== 'interactions' && <MedicineWarningBanner />}
      <SyncNotice />
      <Content />
    </Page>
  );
}
