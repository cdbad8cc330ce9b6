import { documentLog } from '@halewise/core/documents/document';
import { removeAllFiles, removePassingFiles } from '@/src/files/shelves';
import { describeEntries, type PhoneFeature } from '@/src/notifications/phone-feature';
import { followDocuments } from './kept-files';
import { withFilesUploaded } from './upload';

export const documentsFeature: PhoneFeature = {
  attach(services) {
    const { device, session, sync } = services;
    sync.prepareBeforeSending(documentLog, (document, signal) => withFilesUploaded(services, document, signal));
    session.onWipe(() => removeAllFiles(device.files));
    followDocuments(services);
    void removePassingFiles(device.files);
  },
  describers: [describeEntries(documentLog, ({ id, title }) => ({ title, editUrl: `/documents/${id}/edit` }))],
};
