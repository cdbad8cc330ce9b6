import { localDate } from '@halewise/core/time/calendar';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { copy } from '@/src/i18n/copy';
import { shareReport } from '@/src/report/share-report';
import { useServices } from '@/src/store/hooks';
import { Row } from '@/src/ui/Row';
import { useAction } from '@/src/ui/use-action';
import { maternitySummary } from './maternity-summary';

const words = copy.pregnancy.report;

/** `id` is a pregnancy's or a birth's. */
export function SummaryRow({ id }: { id: string }): ReactNode {
  const { device, store } = useServices();
  const share = useAction(() => shareReport(device, maternitySummary(store.getState(), id, localDate(device.now()))));
  return <Row icon={FileText} tone="blue" title={words.share} detail={words.shareDetail} onPress={share.run} />;
}
