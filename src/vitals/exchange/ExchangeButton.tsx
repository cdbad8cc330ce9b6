import { localDate } from '@halewise/core/time/calendar';
import { READINGS_CSV_HEADER, readingsCsvLines } from '@halewise/core/vitals/csv/export';
import { vitalLog } from '@halewise/core/vitals/reading';
import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import Import from 'lucide-react-native/icons/import';
import Share from 'lucide-react-native/icons/share';
import Sheet from 'lucide-react-native/icons/sheet';
import type { ReactNode } from 'react';
import { copy } from '@/src/i18n/copy';
import { useServices } from '@/src/store/hooks';
import { selectEntries } from '@/src/store/logs/select';
import { useChoose } from '@/src/ui/overlay/use-choose';
import { RoundButton } from '@/src/ui/RoundButton';
import { useAction } from '@/src/ui/use-action';

const words = copy.vitals.exchange;

export function ExchangeButton(): ReactNode {
  const { device, store } = useServices();
  const choose = useChoose();

  function exportCsv(): Promise<void> {
    const csv = READINGS_CSV_HEADER + readingsCsvLines(selectEntries(store.getState(), vitalLog));
    return device.exchange.shareCsv(`Halewise-vitals-${localDate(device.now())}.csv`, csv);
  }

  const openMenu = useAction(async () => {
    const chosen = await choose<() => unknown>(words.menu, [
      {
        icon: FileText,
        label: words.report.title,
        detail: words.report.detail,
        value: () => router.push('/vitals/report'),
      },
      { icon: Sheet, ...words.exportCsv, value: exportCsv },
      {
        icon: Import,
        label: words.import.title,
        detail: words.import.detail,
        value: () => router.push('/vitals/import'),
      },
    ]);
    await chosen?.();
  });

  return <RoundButton icon={Share} label={words.menu} onPress={openMenu.run} />;
}
