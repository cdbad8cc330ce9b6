import type { DocumentFile } from '@halewise/core/documents/document';
import { MAX_FILES } from '@halewise/core/files/file';
import { useState } from 'react';
import { useDevice } from '@/src/device/context';
import type { PickedFile } from '@/src/device/files';
import { useAction } from '@/src/ui/use-action';
import { takeIn } from './take-in';

export interface Attaching {
  files: DocumentFile[];
  refusals: string[];
  /** Picked files are being checked and re-encoded, and are not among `files` yet. */
  isBusy: boolean;
  add(pick: () => Promise<PickedFile[]>): void;
  remove(file: DocumentFile): void;
}

export function useAttaching(files: DocumentFile[], onChange: (files: DocumentFile[]) => void): Attaching {
  const device = useDevice();
  const [refusals, setRefusals] = useState<string[]>([]);
  const { run, isBusy } = useAction(async (pick: () => Promise<PickedFile[]>) => {
    const room = MAX_FILES - files.length;
    const outcome = await takeIn(device, await pick(), { shelf: 'documents', room, takesPhotos: true });
    setRefusals(outcome.refusals);
    onChange([...files, ...outcome.taken]);
  });
  return { files, refusals, isBusy, add: run, remove: ({ key }) => onChange(files.filter((file) => file.key !== key)) };
}
