import type { LogLine } from '@halewise/core/moderation/log-line';
import type { ModeratorAction } from '@halewise/core/moderation/moderator-action';
import { localDate } from '@halewise/core/time/calendar';
import Ambulance from 'lucide-react-native/icons/ambulance';
import Check from 'lucide-react-native/icons/check';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Pill from 'lucide-react-native/icons/pill';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldX from 'lucide-react-native/icons/shield-x';
import type { ReactNode } from 'react';
import { useModeratorLogInfiniteQuery } from '@/src/api/moderator-log';
import { useNow } from '@/src/device/use-now';
import { copy } from '@/src/i18n/copy';
import { formatDay, formatTime, joinDetails } from '@/src/i18n/format';
import { Empty } from '@/src/ui/Empty';
import { QueryListPage } from '@/src/ui/page/QueryListPage';
import { Row, type RowProps } from '@/src/ui/Row';
import { Text } from '@/src/ui/Text';

const words = copy.moderation.log;

const LOOKS: Record<ModeratorAction, Pick<RowProps, 'icon' | 'tone'>> = {
  approved: { icon: ShieldCheck, tone: 'accent' },
  reinstated: { icon: ShieldCheck, tone: 'accent' },
  rejected: { icon: ShieldX, tone: 'danger' },
  suspended: { icon: ShieldX, tone: 'danger' },
  hid: { icon: EyeOff, tone: 'caution' },
  dismissed: { icon: Check, tone: 'blue' },
  restored: { icon: Eye, tone: 'blue' },
  saved_interaction: { icon: Pill, tone: 'violet' },
  removed_interaction: { icon: Pill, tone: 'violet' },
  corrected_drug: { icon: Pill, tone: 'violet' },
  closed_job: { icon: Ambulance, tone: 'danger' },
};

function LogRow({ line: { action, subject, moderatorName, reason, at } }: { line: LogLine }): ReactNode {
  const detail = joinDetails(words.by(words.actions[action], moderatorName), formatTime(at));
  return (
    <Row {...LOOKS[action]} title={subject} detail={detail}>
      {reason ? <Text className="mt-1">{reason}</Text> : null}
    </Row>
  );
}

export function LogScreen(): ReactNode {
  const today = localDate(useNow());
  return (
    <QueryListPage
      overline={copy.moderation.overline}
      title={words.title}
      query={useModeratorLogInfiniteQuery()}
      sectionOf={({ at }) => formatDay(localDate(new Date(at)), today)}
      renderItem={(line) => <LogRow line={line} />}
      empty={<Empty icon={ScrollText} {...words.empty} />}
    />
  );
}
