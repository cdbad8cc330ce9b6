import type { DispatchBoard } from '@halewise/core/ambulance/dispatch';
import { router } from 'expo-router';
import Ambulance from 'lucide-react-native/icons/ambulance';
import History from 'lucide-react-native/icons/history';
import type { ReactNode } from 'react';
import { SignInAgainNotice } from '@/src/accounts/SignInAgainNotice';
import { useServerNow } from '@/src/ambulance/use-server-now';
import { copy } from '@/src/i18n/copy';
import { useAppSelector } from '@/src/store/hooks';
import { Banner } from '@/src/ui/Banner';
import { Empty } from '@/src/ui/Empty';
import { Hint } from '@/src/ui/Hint';
import { Page } from '@/src/ui/page/Page';
import { QueryView } from '@/src/ui/QueryView';
import { RoundButton } from '@/src/ui/RoundButton';
import { SectionLabel } from '@/src/ui/SectionLabel';
import { SettingsButton } from '@/src/ui/SettingsButton';
import { describeCallOff } from './call-off';
import { CurrentJobCard } from './CurrentJobCard';
import { DutySwitch } from './DutySwitch';
import { OfferCard } from './OfferCard';
import { useBoard } from './use-board';

const words = copy.crew;

function Work({ board, now }: { board: DispatchBoard; now: Date }): ReactNode {
  const { job, offers, isOnDuty, position } = board;
  if (job) return <CurrentJobCard job={job} me={position} />;
  if (offers.length === 0) return <Empty icon={Ambulance} {...(isOnDuty ? words.quiet : words.offDuty)} />;
  return (
    <>
      <SectionLabel title={words.offer.section(offers.length)} />
      {offers.map((offer, place) => (
        <OfferCard key={offer.id} offer={offer} me={position} now={now} showsMap={place === 0} />
      ))}
    </>
  );
}

export function DispatchScreen(): ReactNode {
  const query = useBoard();
  const now = useServerNow(query);
  const isExpired = useAppSelector((state) => state.session.isExpired);

  return (
    <Page
      isRoot
      overline={query.data?.unitName}
      title={words.title}
      onRefresh={query.refetch}
      actions={
        <>
          <RoundButton icon={History} label={words.past.title} onPress={() => router.push('/crew/past-jobs')} />
          <SettingsButton />
        </>
      }
    >
      <SignInAgainNotice />
      <QueryView query={query}>
        {(board) => (
          <>
            {!isExpired && <DutySwitch board={board} now={now} />}
            {board.calledOff && <Banner tone="danger" {...describeCallOff(board.calledOff)} />}
            <Work board={board} now={now} />
            <Hint>{words.duty.keepRunning}</Hint>
          </>
        )}
      </QueryView>
    </Page>
  );
}
