import { fileNameFor } from '@halewise/core/files/file-name';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useDevice } from '@/src/device/context';
import type { OutgoingFile, Shelf } from '@/src/device/files';
import { copy } from '@/src/i18n/copy';
import { BackButton } from '@/src/ui/BackButton';
import { Button, ButtonRow } from '@/src/ui/Button';
import { Empty } from '@/src/ui/Empty';
import { Meter } from '@/src/ui/Meter';
import { useToast } from '@/src/ui/overlay/toast';
import { PageFrame } from '@/src/ui/page/PageFrame';
import { Text } from '@/src/ui/Text';
import { useAction } from '@/src/ui/use-action';
import { FileContent } from './FileContent';
import type { FileId } from './shelves';
import { useFile } from './use-file';

const words = copy.files;

function ShareAndDownload({ file }: { file: OutgoingFile }): ReactNode {
  const { files } = useDevice();
  const toast = useToast();
  const share = useAction(() => files.share(file));
  const save = useAction(async () => {
    if (await files.saveCopy(file)) toast(words.downloaded);
  });
  return (
    <ButtonRow>
      <Button variant="secondary" className="grow" icon={Share} label={copy.common.share} onPress={share.run} />
      <Button className="grow" icon={Download} label={words.download} isBusy={save.isBusy} onPress={save.run} />
    </ButtonRow>
  );
}

interface FileViewerProps {
  shelf: Shelf;
  file: FileId;
  title: string;
  detail: string;
  /** What a saved or shared copy is called, without its ending. */
  saveAs: string;
  /** A line between the header and the file. */
  children?: ReactNode;
}

/** A file on the whole screen. */
export function FileViewer({ shelf, file, title, detail, saveAs, children }: FileViewerProps): ReactNode {
  const { uri, progress = 0, hasFailed, retry } = useFile(shelf, file);
  const { mime } = file;
  const tryAgain = { label: copy.common.tryAgain, onPress: retry };

  return (
    <PageFrame footer={uri && <ShareAndDownload file={{ uri, mime, name: fileNameFor(saveAs, mime) }} />}>
      <View className="gap-3 border-b border-line px-5 pb-3 pt-4">
        <View className="flex-row items-center gap-3">
          <BackButton />
          <View className="flex-1">
            <Text role="heading" variant="heading" numberOfLines={2}>
              {title}
            </Text>
            <Text variant="caption" numberOfLines={2}>
              {detail}
            </Text>
          </View>
        </View>
        {children}
      </View>
      {uri ? (
        <View className="flex-1 bg-line">
          <FileContent key={file.key} uri={uri} mime={mime} label={title} />
        </View>
      ) : (
        <ScrollView contentContainerClassName="grow justify-center p-5">
          {hasFailed ? (
            <Empty icon={CloudOff} tone="caution" {...words.notDownloaded} action={tryAgain} />
          ) : (
            <Meter label={copy.common.loading} progress={progress} />
          )}
        </ScrollView>
      )}
    </PageFrame>
  );
}
