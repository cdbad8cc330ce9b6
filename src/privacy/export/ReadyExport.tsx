import { BYTES_PER_MB } from '@halewise/core/files/file';
import Download from 'lucide-react-native/icons/download';
import FileArchive from 'lucide-react-native/icons/file-archive';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useDevice } from '@/src/device/context';
import { copy } from '@/src/i18n/copy';
import { formatNumber } from '@/src/i18n/format';
import { Banner } from '@/src/ui/Banner';
import { Button } from '@/src/ui/Button';
import { Empty } from '@/src/ui/Empty';
import { Hint } from '@/src/ui/Hint';
import { useToast } from '@/src/ui/overlay/toast';
import { Page } from '@/src/ui/page/Page';
import { useAction } from '@/src/ui/use-action';
import { useAnnouncement } from '@/src/ui/use-announcement';
import type { ExportFile } from './use-export';

const words = copy.privacy.export;
const SMALLEST_SHOWN_MB = 0.1;

export function ReadyExport({ file }: { file: ExportFile }): ReactNode {
  const { files } = useDevice();
  const toast = useToast();
  const share = useAction(() => files.share(file));
  const save = useAction(async () => {
    if (await files.saveCopy(file)) toast(words.saved);
  });
  const megabytes = formatNumber(Math.max(file.sizeBytes / BYTES_PER_MB, SMALLEST_SHOWN_MB), 1);
  useAnnouncement(words.ready);

  const buttons = (
    <>
      <Button icon={Download} label={words.save} isBusy={save.isBusy} onPress={save.run} />
      <Button variant="secondary" icon={Share} label={copy.common.share} isBusy={share.isBusy} onPress={share.run} />
    </>
  );

  return (
    <Page overline={copy.settings.title} title={words.title} footer={buttons}>
      <Empty icon={FileArchive} title={words.ready} message={words.fileAndSize(file.name, megabytes)} />
      <Banner tone="caution" {...words.noPassword} />
      <Hint>{words.keptUntil}</Hint>
    </Page>
  );
}
