import type { HospitalRecord } from '@halewise/core/records/record';
import { localDate } from '@halewise/core/time/calendar';
import type { ReactNode } from 'react';
import type { Shelf } from '@/src/device/files';
import { FileViewer } from '@/src/files/FileViewer';
import { copy } from '@/src/i18n/copy';
import { formatDate, joinDetails } from '@/src/i18n/format';
import { Empty } from '@/src/ui/Empty';
import { GonePage } from '@/src/ui/page/GonePage';
import { Page } from '@/src/ui/page/Page';
import { InvoiceTotal } from './InvoiceTotal';
import { RECORD_LOOKS } from './RecordRow';
import { recordFile } from './use-my-records';

const words = copy.records;

interface RecordViewerProps {
  record: HospitalRecord;
  /** The facility for a patient, and the patient for staff. */
  otherParty: string;
  shelf: Shelf;
}

export function RecordViewer({ record, otherParty, shelf }: RecordViewerProps): ReactNode {
  const { type, title, facilityName, issuedAt, fileKey, withdrawnAt } = record;
  if (withdrawnAt) {
    const message = words.withdrawn.message(facilityName, formatDate(localDate(new Date(withdrawnAt))));
    return (
      <Page overline={words.types[type]} title={title}>
        <Empty {...RECORD_LOOKS.withdrawn} title={words.withdrawn.title} message={message} />
      </Page>
    );
  }
  if (!fileKey) return <GonePage />;

  return (
    <FileViewer
      shelf={shelf}
      file={recordFile(fileKey)}
      title={title}
      detail={joinDetails(otherParty, formatDate(issuedAt, 'medium'))}
      saveAs={`${issuedAt} ${title}`}
    >
      {type === 'invoice' && <InvoiceTotal invoice={record} />}
    </FileViewer>
  );
}
