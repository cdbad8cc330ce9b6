import type { Log } from '@halewise/core/logs/log';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useServices } from '@/src/store/hooks';
import { useConfirm, type Question } from '@/src/ui/overlay/use-confirm';
import { RoundButton } from '@/src/ui/RoundButton';
import { useAction } from '@/src/ui/use-action';

interface DeleteButtonProps {
  log: Log;
  id: string;
  label: string;
  question: Question;
}

/** A row's control, for an entry that has no form to be deleted from. */
export function DeleteButton({ log, id, label, question }: DeleteButtonProps): ReactNode {
  const { logs } = useServices();
  const confirm = useConfirm();
  const remove = useAction(async () => (await confirm(question)) && logs.remove(log, id));
  return <RoundButton icon={Trash} label={label} onPress={remove.run} />;
}
