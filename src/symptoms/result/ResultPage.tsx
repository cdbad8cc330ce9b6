import { urgency as urgencyContract, type CheckResult } from '@halewise/core/symptoms/check';
import { capitalised } from '@halewise/core/text/capitalised';
import { router } from 'expo-router';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactNode } from 'react';
import { CriticalCard } from '@/src/emergency/CriticalCard';
import { copy } from '@/src/i18n/copy';
import { Banner } from '@/src/ui/Banner';
import { Button } from '@/src/ui/Button';
import { Page, type PageProps } from '@/src/ui/page/Page';
import { Steps } from '@/src/ui/Steps';
import { Text } from '@/src/ui/Text';
import { ambulanceNote, inSentence, URGENCY_TONES, type Person } from '../wording';
import { Causes } from './Causes';
import { Disclaimer } from './Disclaimer';

const words = copy.symptoms.result;
const SCALE = urgencyContract.options;

interface ResultPageProps extends Pick<PageProps, 'overline' | 'actions' | 'children'> {
  result: CheckResult;
  person: Person;
  /** They become the note of an ambulance request. */
  symptoms: { name: string }[];
}

export function ResultPage({ result, person, symptoms, children, ...header }: ResultPageProps): ReactNode {
  const { urgency, isSameDay, advice, redFlags, emergencyIf, specialty } = result;
  const level = SCALE.indexOf(urgency);
  const findCare = (
    <Button
      variant={urgency === 'self_care' ? 'secondary' : 'primary'}
      label={words.findDoctor}
      onPress={() => router.push({ pathname: '/care', params: { specialty } })}
    />
  );

  return (
    <Page
      {...header}
      title={urgency === 'see_doctor' && isSameDay ? words.sameDayTitle : words.titles[urgency]}
      footer={urgency !== 'emergency' && findCare}
    >
      <Steps
        labels={SCALE.map((one) => words.urgencies[one])}
        current={level}
        filledFrom={level}
        tone={URGENCY_TONES[urgency]}
      />
      {urgency === 'emergency' ? (
        <CriticalCard
          label={words.doNotWait}
          headline={capitalised(inSentence(redFlags)) || words.mayBeDangerous}
          detail={advice}
          reason={ambulanceNote(person, symptoms)}
          isForSomeoneElse={person.isForSomeoneElse}
        />
      ) : (
        <Text>{advice}</Text>
      )}
      <Causes result={result} />
      {emergencyIf ? <Banner tone="danger" icon={Siren} title={words.emergencyIf} message={emergencyIf} /> : null}
      <Disclaimer />
      {children}
    </Page>
  );
}
