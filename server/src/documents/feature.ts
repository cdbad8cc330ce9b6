import { documentLog } from '@halewise/core/documents/document';
import type { Feature } from '../feature';
import { serveLog } from '../logs/serve-log';
import { attachFiles, removeDocumentFiles } from './attach';

export const documentsFeature: Feature = {
  routes(app, parts) {
    serveLog(app, parts, documentLog, {
      async afterSave(tx, ownerId, documents) {
        for (const document of documents) await attachFiles(tx, ownerId, document);
      },
      afterDelete: (tx, ownerId, document) => removeDocumentFiles(tx, ownerId, document.id),
    });
  },
};
