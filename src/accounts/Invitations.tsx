import type { ReceivedInvitation } from '@halewise/core/accounts/team';
import MailOpen from 'lucide-react-native/icons/mail-open';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useAcceptInvitationMutation, useReceivedInvitationsQuery } from '@/src/api/team';
import { copy } from '@/src/i18n/copy';
import { Rows } from '@/src/ui/Card';
import { useConfirm } from '@/src/ui/overlay/use-confirm';
import { Row } from '@/src/ui/Row';
import { useAction } from '@/src/ui/use-action';
import { WHILE_WAITING } from './polling';

const words = copy.accounts.invitation;

/** Lists a person's invitations. It also asks at once, since a patient's profile would shut the door on them. */
export function Invitations(): ReactNode {
  const invitations = useReceivedInvitationsQuery(undefined, WHILE_WAITING).data?.items ?? [];
  const [accept] = useAcceptInvitationMutation();
  const confirm = useConfirm();
  const offer = useAction(async ({ id, facilityName }: ReceivedInvitation) => {
    if (await confirm({ ...words, title: words.title(facilityName), isHarmless: true })) await accept(id).unwrap();
  });

  const [first] = invitations;
  const offerFirst = useEffectEvent(() => first && offer.run(first));
  useEffect(() => offerFirst(), [first?.id]);

  if (!first) return null;
  return (
    <Rows>
      {invitations.map((invitation) => (
        <Row
          key={invitation.id}
          icon={MailOpen}
          title={words.row(invitation.facilityName)}
          detail={words.detail}
          onPress={() => offer.run(invitation)}
        />
      ))}
    </Rows>
  );
}
