import { COULD_NOT_ANALYSE, type CheckInput } from '@halewise/core/symptoms/check';
import type { RedFlag } from '@halewise/core/symptoms/flags/flag';
import { resultOf } from '@halewise/core/symptoms/red-flags';
import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useRunCheckMutation } from '@/src/api/symptoms';
import { useDevice } from '@/src/device/context';
import { PhoneEmergencyButton } from '@/src/emergency/PhoneEmergencyButton';
import { copy } from '@/src/i18n/copy';
import { Banner } from '@/src/ui/Banner';
import { Button } from '@/src/ui/Button';
import { Page } from '@/src/ui/page/Page';
import { problemOf } from '@/src/ui/problem';
import { Skeleton } from '@/src/ui/Skeleton';
import { CheckDetails } from '../result/CheckDetails';
import { Disclaimer } from '../result/Disclaimer';
import { ResultPage } from '../result/ResultPage';
import type { Person } from '../wording';

const { title: overline, result: words } = copy.symptoms;

interface OutcomeProps {
  input: CheckInput;
  person: Person;
  /** Raised on this phone. They show at once, whatever the server says and whether or not it answers. */
  flags: RedFlag[];
  symptoms: { name: string }[];
  onBack(): void;
}

export function Outcome({ input, person, flags, symptoms, onBack }: OutcomeProps): ReactNode {
  const device = useDevice();
  const [runCheck, { data: check, error }] = useRunCheckMutation();
  const send = (): void => void runCheck(input);
  const sendOnOpening = useEffectEvent(send);
  useEffect(() => sendOnOpening(), []);

  const result = check?.result.urgency === 'emergency' ? check.result : resultOf(check?.result ?? null, flags);
  const isEmergency = result?.urgency === 'emergency';
  useEffect(() => {
    if (isEmergency) device.vibrate('alarm');
  }, [device, isEmergency]);

  function pending(failureTitle: string): ReactNode {
    if (!error) return <Skeleton />;
    const { message } = problemOf(error);
    const actions = [{ label: copy.common.tryAgain, onPress: send }];
    return (
      <Banner
        tone="caution"
        icon={CloudOff}
        title={failureTitle}
        message={message === failureTitle ? undefined : message}
        actions={actions}
      />
    );
  }

  if (result) {
    return (
      <ResultPage overline={overline} result={result} person={person} symptoms={symptoms}>
        {check ? <CheckDetails check={check} /> : pending(words.notSaved)}
      </ResultPage>
    );
  }
  const waysToCare = (
    <>
      <PhoneEmergencyButton variant="secondary" />
      <Button label={words.findDoctor} onPress={() => router.push('/care')} />
    </>
  );
  return (
    <Page overline={overline} title={error ? words.failed : words.working} onBack={onBack} footer={error && waysToCare}>
      {pending(COULD_NOT_ANALYSE)}
      <Disclaimer />
    </Page>
  );
}
