import { documentLog } from '@halewise/core/documents/document';
import { router, useLocalSearchParams } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FileViewer } from '@/src/files/FileViewer';
import { nameOf } from '@/src/files/Thumbnail';
import { copy } from '@/src/i18n/copy';
import { joinDetails } from '@/src/i18n/format';
import { useEntry } from '@/src/store/logs/hooks';
import { GonePage } from '@/src/ui/page/GonePage';
import { RoundButton } from '@/src/ui/RoundButton';
import { Text } from '@/src/ui/Text';

const words = copy.documents;

export function DocumentFilesScreen(): ReactNode {
  const { id, fileKey } = useLocalSearchParams<{ id: string; fileKey: string }>();
  const document = useEntry(documentLog, id);
  const file = document?.files.find(({ key }) => key === fileKey);
  if (!document || !file) return <GonePage />;

  const { title, files } = document;
  const place = files.indexOf(file);
  const turnBy = (steps: number): void => router.setParams({ fileKey: files.at((place + steps) % files.length)?.key });
  return (
    <FileViewer
      shelf="documents"
      file={file}
      title={title}
      detail={joinDetails(nameOf(file), copy.files.size(file.sizeBytes))}
      saveAs={files.length > 1 ? `${title} ${place + 1}` : title}
    >
      {files.length > 1 && (
        <View className="flex-row items-center gap-2">
          <Text variant="label" color="accent" className="flex-1">
            {words.fileOf(place + 1, files.length)}
          </Text>
          <RoundButton icon={ArrowLeft} label={words.previousFile} onPress={() => turnBy(-1)} />
          <RoundButton icon={ArrowRight} label={words.nextFile} onPress={() => turnBy(1)} />
        </View>
      )}
    </FileViewer>
  );
}
