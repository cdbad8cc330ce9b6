import { planImport, type ImportPlan } from '@halewise/core/vitals/csv/import';
import { MAX_IMPORT_BYTES, MAX_IMPORT_MEGABYTES, readTable, type Breather } from '@halewise/core/vitals/csv/table';
import { vitalLog } from '@halewise/core/vitals/reading';
import { useState } from 'react';
import { judged } from '@/src/alerts/judged';
import type { PickedTable } from '@/src/device/exchange';
import { copy } from '@/src/i18n/copy';
import { useServices } from '@/src/store/hooks';
import { selectEntries } from '@/src/store/logs/select';
import { problemOf } from '@/src/ui/problem';
import { useAction } from '@/src/ui/use-action';
import { useImportAnswers } from './use-import-answers';

export type ImportStage =
  | { name: 'start' }
  | { name: 'working'; progress: number }
  | { name: 'refused'; reason: string; plan?: ImportPlan }
  | { name: 'preview' | 'done'; plan: ImportPlan };

const words = copy.vitals.exchange.import;
// Each part rewrites the outbox, so a large file goes in a few large parts.
const MAX_PARTS = 10;
const SMALLEST_PART = 1000;
const SHARE_SPENT_PARSING = 0.2;

export function useImport(): { stage: ImportStage; chooseFile(): void; add(plan: ImportPlan): void } {
  const { device, store, logs } = useServices();
  const askAbout = useImportAnswers();
  const [stage, setStage] = useState<ImportStage>({ name: 'start' });

  const breathe: Breather = (progress) => {
    setStage({ name: 'working', progress });
    return new Promise((resolve) => setTimeout(resolve, 0));
  };

  async function preview(file: PickedTable): Promise<ImportStage> {
    if (file.sizeBytes > MAX_IMPORT_BYTES) return { name: 'refused', reason: words.tooLarge(MAX_IMPORT_MEGABYTES) };
    await breathe(0);
    const table = await readTable(await file.readText(), (done) => breathe(done * SHARE_SPENT_PARSING));
    if (typeof table === 'string') return { name: 'refused', reason: words.fileProblems[table] };
    const answers = await askAbout(table);
    if (!answers) return { name: 'start' };

    const context = { answers, known: selectEntries(store.getState(), vitalLog), now: device.now() };
    const plan = await planImport(table, context, (done) =>
      breathe(SHARE_SPENT_PARSING + done * (1 - SHARE_SPENT_PARSING)),
    );
    return plan.fresh.length + plan.alreadyHere > 0
      ? { name: 'preview', plan }
      : { name: 'refused', reason: words.noReadings, plan };
  }

  async function save(plan: ImportPlan): Promise<ImportStage> {
    const partSize = Math.max(SMALLEST_PART, Math.ceil(plan.fresh.length / MAX_PARTS));
    const [state, now] = [store.getState(), device.now()];
    for (let start = 0; start < plan.fresh.length; start += partSize) {
      await breathe(start / plan.fresh.length);
      const part = plan.fresh.slice(start, start + partSize);
      await logs.saveMany(
        vitalLog,
        part.map((reading) => judged(state, now, { ...reading, id: device.randomId() })),
      );
    }
    return { name: 'done', plan };
  }

  const advance = (work: Promise<ImportStage>): Promise<void> =>
    work.then(setStage, (error: unknown) => setStage({ name: 'refused', reason: problemOf(error).message }));
  const chooseFile = useAction(async () => {
    const file = await device.exchange.pickTable();
    if (file) await advance(preview(file));
  });
  const add = useAction((plan: ImportPlan) => advance(save(plan)));

  return { stage, chooseFile: chooseFile.run, add: add.run };
}
