import type { Team } from '@halewise/core/accounts/team';
import { localDate } from '@halewise/core/time/calendar';
import Mail from 'lucide-react-native/icons/mail';
import UserMinus from 'lucide-react-native/icons/user-minus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useCancelInvitationMutation, useRemoveColleagueMutation } from '@/src/api/team';
import { copy } from '@/src/i18n/copy';
import { formatDate, formatEmail } from '@/src/i18n/format';
import { useUser } from '@/src/store/hooks';
import { initialsOf, Monogram } from '@/src/ui/Avatar';
import { Badge } from '@/src/ui/Badge';
import { useToast } from '@/src/ui/overlay/toast';
import { useConfirm } from '@/src/ui/overlay/use-confirm';
import { RoundButton } from '@/src/ui/RoundButton';
import { Row } from '@/src/ui/Row';
import { useAction } from '@/src/ui/use-action';
import { useIsLargeText } from '@/src/ui/use-is-large-text';

const words = copy.accounts.team;

export function MemberRow({ id, name, email }: Team['members'][number]): ReactNode {
  const isMe = useUser().id === id;
  const isLargeText = useIsLargeText();
  const [removeColleague] = useRemoveColleagueMutation();
  const confirm = useConfirm();
  const title = name ?? formatEmail(email);
  const remove = useAction(async () => {
    const question = { title: `${words.remove(title)}?`, message: words.removeMessage, yes: words.removeYes };
    if (await confirm(question)) await removeColleague(id).unwrap();
  });
  return (
    <Row
      leading={!isLargeText && <Monogram text={initialsOf(title)} />}
      title={title}
      detail={name ? formatEmail(email) : undefined}
      trailing={isMe && <Badge tone="neutral" label={words.you} />}
      control={!isMe && <RoundButton icon={UserMinus} label={words.remove(name ?? email)} onPress={remove.run} />}
    />
  );
}

export function InvitationRow({ id, email, expiresAt }: Team['invitations'][number]): ReactNode {
  const [cancelInvitation] = useCancelInvitationMutation();
  const toast = useToast();
  const cancel = useAction(async () => {
    await cancelInvitation(id).unwrap();
    toast(words.cancelled);
  });
  return (
    <Row
      icon={Mail}
      tone="caution"
      title={formatEmail(email)}
      detail={words.until(formatDate(localDate(new Date(expiresAt)), 'dayMonth'))}
      control={<RoundButton icon={X} label={words.cancel(email)} onPress={cancel.run} />}
    />
  );
}
