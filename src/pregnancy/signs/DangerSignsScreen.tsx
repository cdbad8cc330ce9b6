import {
  DANGER_SIGNS,
  SIGN_ACTIONS,
  signGroup,
  signGroupsFor,
  type DangerSign,
  type SignAction,
} from '@halewise/core/pregnancy/danger-signs';
import { useLocalSearchParams } from 'expo-router';
import Phone from 'lucide-react-native/icons/phone';
import Siren from 'lucide-react-native/icons/siren';
import { Fragment, useState, type ReactNode } from 'react';
import { selectBirthRecords, selectMaternityStatus } from '@/src/alerts/maternal';
import { useToday } from '@/src/device/use-now';
import { CriticalCard } from '@/src/emergency/CriticalCard';
import { copy } from '@/src/i18n/copy';
import { joinDetails } from '@/src/i18n/format';
import { useAppSelector } from '@/src/store/hooks';
import { Rows } from '@/src/ui/Card';
import { ChipStrip, ChoiceChips } from '@/src/ui/Chip';
import { Icon } from '@/src/ui/Icon';
import { optionsOf } from '@/src/ui/option';
import { useSheet } from '@/src/ui/overlay/sheets';
import { Page } from '@/src/ui/page/Page';
import { Row } from '@/src/ui/Row';
import { SectionLabel } from '@/src/ui/SectionLabel';
import { Text } from '@/src/ui/Text';
import { CallNowCard } from './CallNowCard';
import { EmergencyButtons, type HelpProps } from './EmergencyButtons';

const words = copy.pregnancy.signs;

const MARKS: Record<SignAction, ReactNode> = {
  ambulance: <Icon icon={Siren} color="danger" />,
  call: <Icon icon={Phone} color="rose" />,
};

/** `who` tells an ambulance crew whom the sign is about. */
function SignRow({ sign, action, who }: { sign: DangerSign; action: SignAction; who: HelpProps }): ReactNode {
  const openSheet = useSheet();
  const { title, advice } = words.each[sign];
  const help = { ...who, reason: joinDetails(who.reason, title) };
  const card =
    action === 'ambulance' ? (
      <CriticalCard label={words.label} headline={words.getHelp} detail={advice} {...help} />
    ) : (
      <CallNowCard why={advice} {...help} />
    );
  return <Row leading={MARKS[action]} title={title} onPress={() => openSheet(title, () => card)} />;
}

export function DangerSignsScreen(): ReactNode {
  const params = useLocalSearchParams<{ group?: string }>();
  const today = useToday();
  const status = useAppSelector((state) => selectMaternityStatus(state, today));
  const { babies } = useAppSelector(selectBirthRecords);
  const groups = signGroupsFor(
    status,
    babies.some(({ isQuiet }) => !isQuiet),
  );
  const [chosen, setChosen] = useState(signGroup.safeParse(params.group).data);
  const group = chosen ?? groups[0];
  const weeks = group === 'pregnant' ? status.weeksPregnant : null;
  const who = {
    reason: weeks === null ? words.whom[group] : copy.pregnancy.weeksPregnant(weeks),
    isForSomeoneElse: group === 'baby',
  };

  return (
    <Page overline={words.overline} title={words.title} footer={<EmergencyButtons variant="critical" {...who} />}>
      {groups.length > 1 && (
        <ChipStrip>
          <ChoiceChips options={optionsOf(groups, words.groups)} value={group} onChange={setChosen} />
        </ChipStrip>
      )}
      <Text>{words.intros[group]}</Text>
      {SIGN_ACTIONS.map((action) => (
        <Fragment key={action}>
          <SectionLabel title={words.sections[action]} />
          <Rows>
            {DANGER_SIGNS[group][action].map((sign) => (
              <SignRow key={sign} sign={sign} action={action} who={who} />
            ))}
          </Rows>
        </Fragment>
      ))}
    </Page>
  );
}
