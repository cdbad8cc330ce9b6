import { documentLog } from '@halewise/core/documents/document';
import { keepOnly, shelfName, type FileId } from '@/src/files/shelves';
import { allEntries, selectEntries, selectMonths } from '@/src/store/logs/select';
import type { Services } from '@/src/store/services';

/** Removes from this phone whichever of these files no document lists. Without `among`, it looks at every file. */
export function removeUnlistedFiles({ device, store }: Services, among?: FileId[]): Promise<void> {
  const listed = selectEntries(store.getState(), documentLog).flatMap(({ files }) => files);
  return keepOnly(device.files, 'documents', listed, among?.map(shelfName));
}

/** A file leaves the phone with its document, whichever phone deleted that. */
export function followDocuments(services: Services): void {
  let before = services.store.getState();
  services.store.subscribe(() => {
    const now = services.store.getState();
    const documentsBefore = selectMonths(before, documentLog);
    const hasJustOpened = now.status.storage === 'open' && before.status.storage !== 'open';
    before = now;

    // Only at the start is the whole shelf swept. Later it may hold the files of a form that is still open.
    if (hasJustOpened) void removeUnlistedFiles(services);
    if (documentsBefore !== selectMonths(now, documentLog)) {
      const filesBefore = allEntries(documentsBefore).flatMap(({ files }) => files);
      void removeUnlistedFiles(services, filesBefore);
    }
  });
}
