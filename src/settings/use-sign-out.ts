import { copy } from '@/src/i18n/copy';
import { useServices, useUser } from '@/src/store/hooks';
import { useConfirm } from '@/src/ui/overlay/use-confirm';
import { useAction, type Action } from '@/src/ui/use-action';

/** Signs this phone out, after a question that counts any entries that would be lost. */
export function useSignOut(): Action<[]> {
  const { session, store } = useServices();
  const { role } = useUser();
  const confirm = useConfirm();

  return useAction(async () => {
    const unsent = store.getState().outbox.items.length;
    if (await confirm(copy.settings.signOutQuestion(role, unsent))) await session.signOut();
  });
}
