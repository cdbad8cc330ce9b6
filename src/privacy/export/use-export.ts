import { localDate } from '@halewise/core/time/calendar';
import { useEffect, useState } from 'react';
import type { OutgoingFile } from '@/src/device/files';
import { downloadWhole } from '@/src/files/transfer';
import { copy } from '@/src/i18n/copy';
import { useServices } from '@/src/store/hooks';
import type { Services } from '@/src/store/services';

export interface ExportFile extends OutgoingFile {
  sizeBytes: number;
}

interface Download {
  controller?: AbortController;
  file?: ExportFile;
  error?: unknown;
}

interface Export extends Pick<Download, 'file' | 'error'> {
  isDownloading: boolean;
  start(): void;
  cancel(): void;
}

async function downloadExport(services: Services, signal: AbortSignal): Promise<ExportFile> {
  const { device } = services;
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const uri = await downloadWhole(services, `/me/export?timeZone=${encodeURIComponent(timeZone)}`, { signal });
  const { sizeBytes } = await device.files.scratch.inspect(uri, 1);

  const discard = (): void => void device.files.scratch.discard(uri);
  if (signal.aborted) discard();
  else signal.addEventListener('abort', discard);
  return { uri, sizeBytes, name: copy.privacy.export.fileName(localDate(device.now())), mime: 'application/zip' };
}

/** The zip stays in the app's own storage only for as long as the screen is open. */
export function useExport(): Export {
  const services = useServices();
  const [{ controller, file, error }, setDownload] = useState<Download>({});

  useEffect(() => {
    if (!controller) return;
    const settle = (outcome: Download): void => {
      if (!controller.signal.aborted) setDownload({ controller, ...outcome });
    };
    downloadExport(services, controller.signal).then(
      (file) => settle({ file }),
      (error) => settle({ error }),
    );
    return () => controller.abort();
  }, [services, controller]);

  return {
    file,
    error,
    isDownloading: controller !== undefined && !file && !error,
    start: () => setDownload({ controller: new AbortController() }),
    cancel: () => setDownload({}),
  };
}
