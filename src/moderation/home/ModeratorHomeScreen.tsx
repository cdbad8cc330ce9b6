import { router } from 'expo-router';
import Ambulance from 'lucide-react-native/icons/ambulance';
import Flag from 'lucide-react-native/icons/flag';
import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import Pill from 'lucide-react-native/icons/pill';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { SignInAgainNotice } from '@/src/accounts/SignInAgainNotice';
import { copy } from '@/src/i18n/copy';
import { Rows } from '@/src/ui/Card';
import { Hint } from '@/src/ui/Hint';
import { Page } from '@/src/ui/page/Page';
import { QueryView } from '@/src/ui/QueryView';
import { Row } from '@/src/ui/Row';
import { SectionLabel } from '@/src/ui/SectionLabel';
import { SettingsButton } from '@/src/ui/SettingsButton';
import { ReportedCard } from '../reports/ReportedCard';
import { QueueRow } from './QueueRow';
import { useWaiting } from './use-waiting';

const { home: words, queue, log, overline } = copy.moderation;
const { pairs, text } = copy.drugs.editor;
const { verification } = copy.accounts;

const QUEUES = [
  {
    name: 'applications',
    icon: ShieldCheck,
    tone: 'accent',
    title: verification.title,
    href: '/moderator/verification',
  },
  { name: 'reports', icon: Flag, tone: 'caution', title: queue.title, href: '/moderator/reports' },
  { name: 'jobs', icon: Ambulance, tone: 'danger', title: copy.crew.stuck.title, href: '/moderator/jobs' },
] as const;

const TOOLS = [
  { icon: GitCompareArrows, tone: 'violet', title: pairs.title, detail: words.pairs, href: '/moderator/interactions' },
  { icon: Pill, tone: 'violet', title: text.title, detail: words.drugs, href: '/moderator/drugs' },
  { icon: ScrollText, tone: 'blue', title: log.title, detail: words.log, href: '/moderator/log' },
] as const;

export function ModeratorHomeScreen(): ReactNode {
  const waiting = useWaiting();
  const latestReport = waiting.data?.latestReport;
  return (
    <Page isRoot overline={overline} title={words.title} actions={<SettingsButton />} onRefresh={waiting.refetch}>
      <SignInAgainNotice />
      <SectionLabel title={words.waiting} />
      <QueryView query={waiting}>
        {(queues) => (
          <Rows>
            {QUEUES.map(({ name, ...row }) => (
              <QueueRow key={name} queue={queues[name]} {...row} />
            ))}
          </Rows>
        )}
      </QueryView>

      {latestReport && (
        <>
          <SectionLabel title={words.latestReport} />
          <ReportedCard key={latestReport.id} item={latestReport} />
        </>
      )}

      <SectionLabel title={words.tools} />
      <Rows>
        {TOOLS.map(({ href, ...row }) => (
          <Row key={href} {...row} onPress={() => router.push(href)} />
        ))}
      </Rows>
      <Hint>{words.privacy}</Hint>
    </Page>
  );
}
