import { router } from 'expo-router';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import ShieldX from 'lucide-react-native/icons/shield-x';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type { ReactNode } from 'react';
import { useMeQuery } from '@/src/api/account';
import { useOwnApplicationQuery } from '@/src/api/applications';
import { copy } from '@/src/i18n/copy';
import { joinDetails } from '@/src/i18n/format';
import { useUser } from '@/src/store/hooks';
import { Button } from '@/src/ui/Button';
import { Card, Rows } from '@/src/ui/Card';
import { Empty } from '@/src/ui/Empty';
import { Page } from '@/src/ui/page/Page';
import { QueryView } from '@/src/ui/QueryView';
import { Row } from '@/src/ui/Row';
import { SettingsButton } from '@/src/ui/SettingsButton';
import { Steps } from '@/src/ui/Steps';
import { kindName, lookOf } from './application-kinds';
import { Invitations } from './Invitations';
import { ModeratorsReason } from './ModeratorsReason';
import { WHILE_WAITING } from './polling';
import { SignInAgainNotice } from './SignInAgainNotice';

const words = copy.accounts.waiting;
const LOOKS = {
  pending: { icon: Hourglass, tone: 'accent' },
  rejected: { icon: ShieldX, tone: 'rose' },
  suspended: { icon: ShieldOff, tone: 'rose' },
  removed: { icon: UserMinus, tone: 'caution' },
} as const;

/** All that an account sees while it is not active. */
export function WaitingScreen(): ReactNode {
  const { standing } = useUser();
  const me = useMeQuery(undefined, WHILE_WAITING);
  const own = useOwnApplicationQuery(undefined, WHILE_WAITING);
  if (standing === 'active') return null;

  return (
    <Page
      isRoot
      title={words.title}
      actions={<SettingsButton />}
      footer={
        standing === 'rejected' && <Button label={words.applyAgain} onPress={() => router.push('/waiting/apply')} />
      }
      onRefresh={() => Promise.all([me.refetch(), own.refetch()])}
    >
      <SignInAgainNotice />
      <Empty {...LOOKS[standing]} {...words[standing]} />
      {standing === 'pending' && (
        <Card>
          <Steps labels={words.steps} current={1} />
        </Card>
      )}
      <QueryView query={own}>
        {({ application }) =>
          application && (
            <>
              <ModeratorsReason application={application} />
              <Rows>
                <Row
                  {...lookOf(application.kind)}
                  title={application.name}
                  detail={joinDetails(kindName(application.kind), application.licence)}
                />
              </Rows>
            </>
          )
        }
      </QueryView>
      {(standing === 'rejected' || standing === 'removed') && <Invitations />}
    </Page>
  );
}
