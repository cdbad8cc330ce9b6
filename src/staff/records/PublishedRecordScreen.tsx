import { withdrawalInput, type HospitalRecord } from '@halewise/core/records/record';
import { router, useLocalSearchParams } from 'expo-router';
import Calendar from 'lucide-react-native/icons/calendar';
import FileText from 'lucide-react-native/icons/file-text';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useMarkPaidMutation, usePublishedRecordQuery, useWithdrawRecordMutation } from '@/src/api/records';
import { useNow } from '@/src/device/use-now';
import { copy } from '@/src/i18n/copy';
import { formatDate, formatMoment, joinDetails } from '@/src/i18n/format';
import { InvoiceTotal } from '@/src/records/InvoiceTotal';
import { amountOf, RECORD_LOOKS } from '@/src/records/RecordRow';
import { Banner } from '@/src/ui/Banner';
import { Button } from '@/src/ui/Button';
import { Card, Rows } from '@/src/ui/Card';
import { useAskText } from '@/src/ui/overlay/use-ask-text';
import { Page } from '@/src/ui/page/Page';
import { QueryView } from '@/src/ui/QueryView';
import { Row } from '@/src/ui/Row';
import { useAction } from '@/src/ui/use-action';

const { staff: words, publish: fields } = copy.records;

function PaymentButton({ id, paid }: HospitalRecord): ReactNode {
  const [markPaid] = useMarkPaidMutation();
  const { run, isBusy } = useAction(() => markPaid({ id, paid: !paid }).unwrap());
  const look = paid ? ({ variant: 'secondary', label: words.markUnpaid } as const) : { label: words.markPaid };
  return <Button {...look} isBusy={isBusy} onPress={run} />;
}

function WithdrawButton({ id }: { id: string }): ReactNode {
  const [withdraw] = useWithdrawRecordMutation();
  const askText = useAskText();
  const ask = (): Promise<boolean> =>
    askText({
      ...words.withdrawQuestion,
      contract: withdrawalInput.shape.reason,
      input: { multiline: true },
      save: (reason) => withdraw({ id, reason }).unwrap(),
    });
  return <Button variant="destructive" icon={RECORD_LOOKS.withdrawn.icon} label={words.withdraw} onPress={ask} />;
}

function Details({ record }: { record: HospitalRecord }): ReactNode {
  const { id, patientName, issuedAt, isNew, withdrawnAt } = record;
  const now = useNow();
  return (
    <>
      {withdrawnAt && (
        <Banner
          {...RECORD_LOOKS.withdrawn}
          title={words.withdrawnBy(record.withdrawnByName)}
          message={joinDetails(formatMoment(withdrawnAt, now), record.withdrawalReason)}
        />
      )}
      {amountOf(record) && (
        <Card>
          <InvoiceTotal invoice={record} />
        </Card>
      )}
      <Rows>
        <Row
          icon={UserRound}
          title={patientName ?? words.unlinked}
          detail={isNew ? words.isUnopened : words.isOpened}
        />
        <Row icon={Calendar} tone="violet" title={formatDate(issuedAt)} detail={fields.issuedAt} />
        {!withdrawnAt && (
          <Row
            icon={FileText}
            tone="blue"
            title={words.openPdf}
            detail={words.openPdfDetail}
            onPress={() => router.push(`/staff/records/${id}/file`)}
          />
        )}
      </Rows>
      {!withdrawnAt && <WithdrawButton id={id} />}
    </>
  );
}

export function PublishedRecordScreen(): ReactNode {
  const query = usePublishedRecordQuery(useLocalSearchParams<{ id: string }>().id);
  const { data } = query;
  return (
    <Page
      overline={data && copy.records.types[data.type]}
      title={data?.title ?? copy.records.title}
      footer={data && amountOf(data) && <PaymentButton {...data} />}
      onRefresh={query.refetch}
    >
      <QueryView query={query}>{(record) => <Details record={record} />}</QueryView>
    </Page>
  );
}
