import FileArchive from 'lucide-react-native/icons/file-archive';
import type { ReactNode } from 'react';
import { ShareOrSave } from '@/src/files/ShareOrSave';
import { copy } from '@/src/i18n/copy';
import { Banner } from '@/src/ui/Banner';
import { Empty } from '@/src/ui/Empty';
import { Hint } from '@/src/ui/Hint';
import { Page } from '@/src/ui/page/Page';
import { useAnnouncement } from '@/src/ui/use-announcement';
import type { ExportFile } from './use-export';

const words = copy.privacy.export;

export function ReadyExport({ file }: { file: ExportFile }): ReactNode {
  useAnnouncement(words.ready);
  return (
    <Page
      overline={copy.settings.title}
      title={words.title}
      footer={<ShareOrSave file={file} saveLabel={words.save} />}
    >
      <Empty icon={FileArchive} title={words.ready} message={`${file.name}\n${copy.files.size(file.sizeBytes)}`} />
      <Banner tone="caution" {...words.noPassword} />
      <Hint>{words.keptUntil}</Hint>
    </Page>
  );
}
