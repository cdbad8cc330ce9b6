import { router } from 'expo-router';
import Braces from 'lucide-react-native/icons/braces';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Files from 'lucide-react-native/icons/files';
import Hospital from 'lucide-react-native/icons/hospital';
import Table from 'lucide-react-native/icons/table';
import type { ReactNode } from 'react';
import { copy } from '@/src/i18n/copy';
import { ConnectionNotice } from '@/src/offline/SyncNotice';
import { useAppSelector, useServices, useUser } from '@/src/store/hooks';
import { Banner } from '@/src/ui/Banner';
import { Button } from '@/src/ui/Button';
import { Rows } from '@/src/ui/Card';
import { Hint } from '@/src/ui/Hint';
import { useConfirm } from '@/src/ui/overlay/use-confirm';
import { Page } from '@/src/ui/page/Page';
import { RetryBanner } from '@/src/ui/RetryBanner';
import { Row } from '@/src/ui/Row';
import { useAction } from '@/src/ui/use-action';
import { ReadyExport } from './ReadyExport';
import { useExport } from './use-export';

const words = copy.privacy.export;

export function ExportScreen(): ReactNode {
  const { sync, store } = useServices();
  const confirm = useConfirm();
  const isPatient = useUser().role === 'patient';
  const isExpired = useAppSelector((state) => state.session.isExpired);
  const unsent = useAppSelector((state) => state.outbox.items.length);
  const { file, error, isDownloading, start, cancel } = useExport();

  const prepare = useAction(async () => {
    await sync.run();
    const stillUnsent = store.getState().outbox.items.length;
    if (stillUnsent === 0 || (await confirm(words.unsentQuestion(stillUnsent)))) start();
  });

  if (file) return <ReadyExport file={file} />;

  return (
    <Page
      overline={copy.settings.title}
      title={words.title}
      subtitle={words.lead}
      footer={
        <Button
          label={words.prepare}
          isBusy={prepare.isBusy || isDownloading}
          isDisabled={isExpired}
          onPress={prepare.run}
        />
      }
    >
      {isExpired && <ConnectionNotice />}
      {error ? <RetryBanner error={error} onRetry={prepare.run} /> : null}
      {isDownloading && (
        <Banner
          tone="accent"
          icon={CloudDownload}
          {...words.downloading}
          actions={[{ label: copy.common.cancel, onPress: cancel }]}
        />
      )}
      {unsent > 0 && (
        <Banner
          tone="caution"
          icon={CloudUpload}
          title={copy.offline.summary(unsent)}
          message={words.unsent}
          actions={[{ label: copy.offline.review, onPress: () => router.push('/unsent') }]}
        />
      )}
      <Rows>
        {isPatient && <Row icon={Table} {...words.parts.tables} />}
        {isPatient && <Row icon={Files} tone="blue" {...words.parts.files} />}
        {isPatient && <Row icon={Hospital} tone="rose" {...words.parts.fhir} />}
        <Row icon={Braces} tone="violet" {...(isPatient ? words.parts.everything : words.parts.work)} />
      </Rows>
      {isPatient && <Hint>{words.hint}</Hint>}
    </Page>
  );
}
