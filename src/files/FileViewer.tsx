import { fileNameFor } from '@halewise/core/files/file-name';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import type { Shelf } from '@/src/device/files';
import { copy } from '@/src/i18n/copy';
import { BackButton } from '@/src/ui/BackButton';
import { Empty } from '@/src/ui/Empty';
import { Meter } from '@/src/ui/Meter';
import { PageFrame } from '@/src/ui/page/PageFrame';
import { problemOf } from '@/src/ui/problem';
import { Text } from '@/src/ui/Text';
import { FileContent } from './FileContent';
import { ShareOrSave } from './ShareOrSave';
import type { FileId } from './shelves';
import { useFile } from './use-file';

const words = copy.files;
// The header does not scroll. Any larger, and it would leave a small screen no room for the file.
const MAX_HEADER_SCALE = 1.3;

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
  const { uri, progress = 0, error, retry } = useFile(shelf, file);
  const { mime } = file;
  const name = fileNameFor(saveAs, mime);
  const tryAgain = { label: copy.common.tryAgain, onPress: retry };

  return (
    <PageFrame footer={uri && <ShareOrSave file={{ uri, mime, name }} saveLabel={words.download} />}>
      <View className="gap-3 border-b border-line px-5 pb-3 pt-4">
        <View className="flex-row items-center gap-3">
          <BackButton />
          <View className="flex-1">
            <Text role="heading" variant="heading" numberOfLines={2} maxFontSizeMultiplier={MAX_HEADER_SCALE}>
              {title}
            </Text>
            <Text variant="caption" numberOfLines={2} maxFontSizeMultiplier={MAX_HEADER_SCALE}>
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
          {error ? (
            <Empty
              icon={CloudOff}
              tone="caution"
              title={words.notDownloaded}
              message={problemOf(error).message}
              action={tryAgain}
            />
          ) : (
            <Meter label={copy.common.loading} progress={progress} />
          )}
        </ScrollView>
      )}
    </PageFrame>
  );
}
