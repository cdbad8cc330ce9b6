import { worstFirst, type CheckedPair, type CheckResult } from '@halewise/core/drugs/interaction';
import type { Database } from '../../database/connect';
import { currentDirectory } from '../directory/current';
import { drugOr404, isCovered } from '../directory/directory';
import type { Drug } from '../directory/drug';
import { everyPairOf, findingsBetween } from './pair-findings';
import { readPairsAmong } from './pair-table';

type Verdict = Pick<CheckedPair, 'outcome' | 'severity' | 'note'>;

function verdictWithoutFinding(uncovered: Drug | undefined): Verdict {
  if (!uncovered) return { outcome: 'none_known', severity: null, note: 'None known, ask a pharmacist.' };
  const note = `${uncovered.name} could not be checked, because our rules do not cover it. Ask a pharmacist.`;
  return { outcome: 'not_checked', severity: null, note };
}

const isQuiet = ({ outcome }: CheckedPair): number => Number(outcome === 'none_known');

export async function checkInteractions(db: Database, drugIds: string[]): Promise<CheckResult> {
  const directory = await currentDirectory(db, drugIds);
  const chosen = drugIds.map((id, position) => ({ id, position, drug: drugOr404(directory, id) }));
  const uncovered = chosen.filter(({ drug }) => !isCovered(directory, drug));
  const drugs = chosen.map(({ drug }) => drug);
  const known = await readPairsAmong(db, drugs);

  const pairs = everyPairOf(chosen).map(([first, second]): CheckedPair => {
    const findings = findingsBetween(first.drug, second.drug, known);
    const [worst] = findings;
    const verdict = worst
      ? { outcome: worst.kind, severity: worst.severity, note: worst.note }
      : verdictWithoutFinding(uncovered.find((one) => one === first || one === second)?.drug);
    return { drugIds: [first.id, second.id], positions: [first.position, second.position], findings, ...verdict };
  });

  return {
    pairs: pairs.sort((a, b) => worstFirst(a, b) || isQuiet(a) - isQuiet(b)),
    uncoveredDrugIds: [...new Set(uncovered.map(({ id }) => id))],
  };
}
