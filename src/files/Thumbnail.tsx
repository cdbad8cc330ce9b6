import type { DocumentFile } from '@halewise/core/documents/document';
import { Image } from 'expo-image';
import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { copy } from '@/src/i18n/copy';
import { Icon } from '@/src/ui/Icon';
import { Text } from '@/src/ui/Text';
import type { FileId } from './shelves';
import { useFile } from './use-file';

const FRAME = 'items-center justify-center overflow-hidden rounded-tile border border-line bg-blue-tint';

export const isPhoto = ({ mime }: FileId): boolean => mime !== 'application/pdf';

export function nameOf(file: DocumentFile): string {
  return file.name || (isPhoto(file) ? copy.files.photo : copy.files.pdf);
}

export function Thumbnail({ photo, className }: { photo: FileId; className: string }): ReactNode {
  const { uri } = useFile('documents', photo);
  return (
    <View aria-hidden className={`${FRAME} ${className}`}>
      <Icon icon={ImageIcon} color="blue" />
      {/* The library's disk cache would outlive the document and a sign-out. */}
      {uri && <Image source={{ uri }} cachePolicy="memory" style={StyleSheet.absoluteFill} />}
    </View>
  );
}

/** One of a document's files, for a cell of a `Grid`. */
export function FileTile({ file }: { file: DocumentFile }): ReactNode {
  return (
    <View className="pb-1">
      {isPhoto(file) ? (
        <Thumbnail photo={file} className="aspect-square" />
      ) : (
        <View className={`${FRAME} aspect-square`}>
          <Icon icon={FileText} color="blue" size={32} />
        </View>
      )}
      <Text
        variant="label"
        color="ink"
        numberOfLines={1}
        ellipsizeMode="middle"
        maxFontSizeMultiplier={1.5}
        className="mt-1.5"
      >
        {nameOf(file)}
      </Text>
      <Text variant="caption" maxFontSizeMultiplier={1.5}>
        {copy.files.size(file.sizeBytes)}
      </Text>
    </View>
  );
}
