import type { ReactNode } from 'react';
import { copy } from '@/src/i18n/copy';
import { Text } from '@/src/ui/Text';
import { findingsAbout, isMajor } from '../findings/named-finding';
import { useMyReview } from './my-review';

const words = copy.drugs.myReview;

/** A line for a medicine's row, when it has a major finding or has not been checked. */
export function CheckMark({ reminderId }: { reminderId: string }): ReactNode {
  const { medicines, findings } = useMyReview();
  const status = medicines.find(({ key }) => key === reminderId)?.status;
  return (
    <>
      {findingsAbout(reminderId, findings).some(isMajor) && (
        <Text variant="label" color="danger">
          {words.majorMark}
        </Text>
      )}
      {status && status !== 'checked' && (
        <Text variant="label" color="blue">
          {words.marks[status]}
        </Text>
      )}
    </>
  );
}
