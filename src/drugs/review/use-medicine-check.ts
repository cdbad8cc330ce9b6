import type { DrugSummary } from '@halewise/core/drugs/drug';
import type { OwnMedicine } from '@halewise/core/drugs/review';
import type { CheckStatus } from '@halewise/core/my-medicines/kept-review';
import { skipToken } from '@reduxjs/toolkit/query';
import { useMedicineReviewQuery } from '@/src/api/drugs';
import { useToday } from '@/src/device/use-now';
import { useAppSelector } from '@/src/store/hooks';
import { withNames, type NamedFinding } from '../findings/named-finding';
import { selectReviewInput, useMyReview } from './my-review';

export interface MedicineCheck {
  key: string;
  /** Undefined while the answer is on its way. */
  status: CheckStatus | undefined;
  drug: DrugSummary | null;
  findings: NamedFinding[];
}

/**
 * What a review says of one medicine, taken with the person's others. One that they take already is answered
 * from the phone; any other is tried on the server, in place of the medicine with its key if there is one.
 */
export function useMedicineCheck({ key, name, drugId = null }: OwnMedicine): MedicineCheck {
  const today = useToday();
  const input = useAppSelector((state) => selectReviewInput(state, today));
  const mine = useMyReview();
  const taken = mine.medicines.find((own) => own.key === key && own.name === name && own.drugId === drugId);
  const medicines = [{ key, name, drugId }, ...input.medicines.filter((own) => own.key !== key)];
  const { currentData, isError } = useMedicineReviewQuery(taken || !name ? skipToken : { ...input, medicines });
  if (taken) return { ...taken, findings: mine.findings };

  const tried = currentData?.medicines.find((medicine) => medicine.key === key);
  if (currentData && tried) return { ...tried, findings: withNames(currentData.findings, medicines) };
  return { key, status: isError ? 'not_yet_checked' : undefined, drug: null, findings: [] };
}
