import type { Readable } from 'node:stream';
import type { FileRef } from '@halewise/core/files/file';
import type { User } from '@halewise/core/users/user';
import { and, eq, or } from 'drizzle-orm';
import { foundOr404 } from '../http/refusal';
import type { ServerParts } from '../parts';
import { logAccess } from '../records/access-log';
import { readableBy } from '../records/read';
import { hospitalRecords } from '../records/tables';
import { files } from './tables';

/** Opens a file for its owner, or for someone who may read its record. A facility's download is logged. */
export async function openFile(parts: ServerParts, user: User, key: string): Promise<FileRef & { content: Readable }> {
  const rows = await parts.db
    .select({ file: files, recordId: hospitalRecords.id, patientId: hospitalRecords.patientId })
    .from(files)
    .leftJoin(hospitalRecords, eq(hospitalRecords.fileKey, files.key))
    .where(and(eq(files.key, key), or(eq(files.ownerId, user.id), readableBy(user))));
  const { file, recordId, patientId } = foundOr404(rows, 'file');

  if (user.role === 'staff' && patientId) {
    await logAccess(parts.db, user, { kind: 'download', patientId, recordId, at: parts.now().toISOString() });
  }
  return { ...file, content: await parts.files.read(file.storedAs) };
}
