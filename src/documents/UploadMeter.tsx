import type { ReactNode } from 'react';
import { View } from 'react-native';
import { copy } from '@/src/i18n/copy';
import { Meter } from '@/src/ui/Meter';
import { useUploadProgress } from './upload-progress';

export function UploadMeter({ documentId }: { documentId: string }): ReactNode {
  const progress = useUploadProgress(documentId);
  if (progress === null) return null;
  return (
    <View className="pt-1.5">
      <Meter label={copy.files.uploading} progress={progress} />
    </View>
  );
}
