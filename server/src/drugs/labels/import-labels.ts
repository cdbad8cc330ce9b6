import type { Database } from '../../database/connect';
import type { AdminCommand } from '../../feature';
import { markDirectoryChanged } from '../directory/current';
import { readBundledDrugs } from '../directory/read-directory';
import { drugLabels } from '../tables';
import { identifierFor, type Identify } from './identify';
import { readLabel, type Label, type SkipReason } from './read-label';
import { readRecords, unreadable } from './read-records';
import { storeLabels } from './store-labels';

const BATCH_SIZE = 100;
const RECORDS_PER_PROGRESS_LINE = 1000;

export interface ImportTally {
  read: number;
  skipped: Partial<Record<SkipReason, number>>;
  /** Medicines, bundled or new, that had no imported label before. */
  added: number;
  hasChanged: boolean;
}

type ShowProgress = (line: string) => void;

async function* usableBatches(
  file: string,
  identify: Identify,
  tally: ImportTally,
  showProgress: ShowProgress,
): AsyncGenerator<Label[]> {
  const batch: Label[] = [];
  for await (const record of readRecords(file)) {
    const label = readLabel(record, identify);
    if (typeof label === 'string') tally.skipped[label] = (tally.skipped[label] ?? 0) + 1;
    else batch.push(label);

    tally.read += 1;
    if (tally.read % RECORDS_PER_PROGRESS_LINE === 0) showProgress(`Read ${tally.read} records…`);
    if (batch.length === BATCH_SIZE) yield batch.splice(0);
  }
  if (batch.length > 0) yield batch;
}

/** In one transaction, so that a file that breaks off halfway leaves the directory as it was. */
export function importLabels(db: Database, file: string, showProgress: ShowProgress): Promise<ImportTally> {
  return db.transaction(async (tx) => {
    const identify = identifierFor(await readBundledDrugs(tx));
    const labelsBefore = await tx.$count(drugLabels);
    const tally: ImportTally = { read: 0, skipped: {}, added: 0, hasChanged: false };

    for await (const batch of usableBatches(file, identify, tally, showProgress)) {
      if (await storeLabels(tx, batch)) tally.hasChanged = true;
    }
    if (tally.read === (tally.skipped.malformed ?? 0)) throw unreadable(file, 'it holds no label records');
    if (tally.hasChanged) await markDirectoryChanged(tx);
    return { ...tally, added: (await tx.$count(drugLabels)) - labelsBefore };
  });
}

function summaryOf({ read, skipped, added, hasChanged }: ImportTally): string {
  const total = Object.values(skipped).reduce((sum, count) => sum + count, 0);
  const reasons = Object.entries(skipped).map(([reason, count]) => `${count} ${reason}`);
  return [
    `Records read: ${read}.`,
    total > 0 ? `Skipped: ${total} (${reasons.sort().join(', ')}).` : 'Skipped: 0.',
    hasChanged ? `Medicines that gained a label: ${added}.` : 'Nothing changed.',
  ].join(' ');
}

export const importLabelsCommand: AdminCommand = {
  usage: 'import-labels <file>',
  description: 'Add an openFDA drug label download to the directory',
  run: async (db, [file = ''], showProgress) => summaryOf(await importLabels(db, file, showProgress)),
};
