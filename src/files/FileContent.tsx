import type { FileMime } from '@halewise/core/files/file';
import FileX from 'lucide-react-native/icons/file-x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useDevice } from '@/src/device/context';
import { copy } from '@/src/i18n/copy';
import { Empty } from '@/src/ui/Empty';
import { RoundButton } from '@/src/ui/RoundButton';
import { Text } from '@/src/ui/Text';
import { ZoomablePhoto } from './ZoomablePhoto';

const MAX_ZOOM = 4;
const words = copy.files;

/** A PDF or a photo that is on this phone. It zooms by pinching and by buttons. */
export function FileContent({ uri, mime, label }: { uri: string; mime: FileMime; label: string }): ReactNode {
  const { PdfView } = useDevice().files;
  const [zoom, setZoom] = useState(1);
  const [pageLabel, setPageLabel] = useState<string | null>(null);
  const [isUnreadable, setIsUnreadable] = useState(false);

  if (isUnreadable) {
    return (
      <View className="p-5">
        <Empty icon={FileX} tone="caution" {...words.cannotShow} />
      </View>
    );
  }
  const view = { uri, zoom, maxZoom: MAX_ZOOM, onError: () => setIsUnreadable(true) };
  return (
    <View className="flex-1">
      {mime === 'application/pdf' ? (
        <PdfView {...view} onPage={(page, pageCount) => setPageLabel(words.page(page, pageCount))} />
      ) : (
        <ZoomablePhoto {...view} label={label} />
      )}
      <View className="absolute bottom-3 flex-row items-center gap-2 self-center rounded-sheet border border-line bg-page p-1">
        <RoundButton icon={ZoomOut} label={words.zoomOut} onPress={() => setZoom(Math.max(1, zoom - 1))} />
        {pageLabel && (
          <Text variant="label" color="ink" maxFontSizeMultiplier={1.6}>
            {pageLabel}
          </Text>
        )}
        <RoundButton icon={ZoomIn} label={words.zoomIn} onPress={() => setZoom(Math.min(MAX_ZOOM, zoom + 1))} />
      </View>
    </View>
  );
}
