import { localDate } from '@halewise/core/time/calendar';
import type { Device } from '@/src/device/device';
import { reportPage, type Report } from './report-page';

/** Makes the PDF on the phone, with no server, and opens the share sheet. */
export function shareReport(device: Device, report: Report): Promise<void> {
  const fileName = `${report.title} ${localDate(device.now())}`.replace(/[^\w-]+/g, '-');
  return device.exchange.sharePdf(`${fileName}.pdf`, reportPage(report));
}
