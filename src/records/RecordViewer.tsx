import type { HospitalRecord } from '@halewise/core/records/record';
import { localDate } from '@halewise/core/time/calendar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Shelf } from '@/src/device/files';
import { FileViewer } from '@/src/files/FileViewer';
import { copy } from '@/src/i18n/copy';
import { formatDate, joinDetails } from '@/src/i18n/format';
import { Empty } from '@/src/ui/Empty';
import { GonePage } from '@/src/ui/page/GonePage';
import { Page } from '@/src/ui/page/Page';
import { Text } from '@/src/ui/Text';
import { amountOf, PaymentBadge, RECORD_LOOKS } from './RecordRow';
import { recordFile } from './use-my-records';

const words = copy.records;

export function RecordViewer({ record, shelf }: { record: HospitalRecord; shelf: Shelf }): ReactNode {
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

  const amount = amountOf(record);
  return (
    <FileViewer
      shelf={shelf}
      file={recordFile(fileKey)}
      title={title}
      detail={joinDetails(facilityName, formatDate(issuedAt, 'medium'))}
      saveAs={`${issuedAt} ${title}`}
    >
      {amount && (
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text variant="heading">{amount}</Text>
          <PaymentBadge paid={record.paid} />
        </View>
      )}
    </FileViewer>
  );
}
