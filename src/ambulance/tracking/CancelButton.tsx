import type { ReactNode } from 'react';
import { useCancelAmbulanceMutation } from '@/src/api/ambulance';
import { copy } from '@/src/i18n/copy';
import { Button } from '@/src/ui/Button';
import { useConfirm } from '@/src/ui/overlay/use-confirm';
import { useAction } from '@/src/ui/use-action';

const words = copy.ambulance.tracking;

export function CancelButton({ id, variant = 'quiet' }: { id: string; variant?: 'quiet' | 'whiteQuiet' }): ReactNode {
  const confirm = useConfirm();
  const [cancelAmbulance] = useCancelAmbulanceMutation();
  const cancel = useAction(async () => {
    if (await confirm(words.cancelQuestion)) await cancelAmbulance(id).unwrap();
  });
  return <Button variant={variant} size="small" label={words.cancel} isBusy={cancel.isBusy} onPress={cancel.run} />;
}
