import { invitationInput } from '@halewise/core/accounts/team';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useInviteColleagueMutation, useTeamQuery } from '@/src/api/team';
import { useWorkplaceQuery } from '@/src/api/workplace';
import { copy } from '@/src/i18n/copy';
import { Button } from '@/src/ui/Button';
import { Rows } from '@/src/ui/Card';
import { Hint } from '@/src/ui/Hint';
import { useToast } from '@/src/ui/overlay/toast';
import { useAskText } from '@/src/ui/overlay/use-ask-text';
import { Page } from '@/src/ui/page/Page';
import { QueryView } from '@/src/ui/QueryView';
import { SectionLabel } from '@/src/ui/SectionLabel';
import { useRefetchOnReturn } from '@/src/ui/use-refetch-on-return';
import { InvitationRow, MemberRow } from './TeamRows';

const words = copy.accounts.team;

function InviteButton(): ReactNode {
  const [inviteColleague] = useInviteColleagueMutation();
  const askText = useAskText();
  const toast = useToast();

  async function invite(): Promise<void> {
    const isSent = await askText({
      ...words.inviteQuestion,
      contract: invitationInput.shape.email,
      input: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
      save: (email) => inviteColleague({ email }).unwrap(),
    });
    if (isSent) toast(words.sent);
  }

  return <Button size="small" icon={Plus} label={words.invite} onPress={invite} />;
}

export function TeamScreen(): ReactNode {
  const query = useTeamQuery();
  const facilityName = useWorkplaceQuery().data?.name;
  useRefetchOnReturn(query);
  return (
    <Page isRoot overline={facilityName} title={words.title} actions={<InviteButton />} onRefresh={query.refetch}>
      <QueryView query={query}>
        {({ members, invitations }) => (
          <>
            <SectionLabel title={words.members} note={String(members.length)} />
            <Rows>
              {members.map((member) => (
                <MemberRow key={member.id} {...member} />
              ))}
            </Rows>
            {invitations.length > 0 && (
              <>
                <SectionLabel title={words.invited} />
                <Rows>
                  {invitations.map((invitation) => (
                    <InvitationRow key={invitation.id} {...invitation} />
                  ))}
                </Rows>
              </>
            )}
            <Hint>{words.hint}</Hint>
          </>
        )}
      </QueryView>
    </Page>
  );
}
