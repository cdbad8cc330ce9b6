import { combinedCheck, type CheckAnswers, type NextStep } from '@halewise/core/vitals/combined-check';
import type { Reading } from '@halewise/core/vitals/reading';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { describeReading } from '@/src/alerts/wording';
import { CriticalCard } from '@/src/emergency/CriticalCard';
import { PhoneEmergencyButton } from '@/src/emergency/PhoneEmergencyButton';
import { copy } from '@/src/i18n/copy';
import { Banner } from '@/src/ui/Banner';
import { Button } from '@/src/ui/Button';
import { Rows } from '@/src/ui/Card';
import { Hint } from '@/src/ui/Hint';
import { Page } from '@/src/ui/page/Page';
import { SectionLabel } from '@/src/ui/SectionLabel';
import type { Tone } from '@/src/ui/tokens';
import { PreEclampsiaQuestion } from '../follow-up/PreEclampsiaQuestion';
import { NamedReadingRow } from '../ReadingRow';
import { usePersonToday } from '../use-person';
import { DangerSignsLink } from './DangerSignsLink';
import { ScoreCard } from './ScoreCard';

const words = copy.vitals.check;
const TO_CARE = { label: words.findCare, href: '/care' };
const TO_SYMPTOMS = { label: words.checkSymptoms, href: '/symptoms' };

const SHORT_OF_EMERGENCY: Record<Exclude<NextStep, 'emergency'>, { tone: Tone; label: string; href: string }> = {
  urgent: { tone: 'danger', ...TO_CARE },
  today: { tone: 'danger', ...TO_CARE },
  incomplete: { tone: 'caution', ...TO_CARE },
  unscored: { tone: 'blue', ...TO_SYMPTOMS },
  watch: { tone: 'caution', ...TO_SYMPTOMS },
  settled: { tone: 'accent', ...TO_SYMPTOMS },
};

export function CheckResultPage({ readings, answers }: { readings: Reading[]; answers: CheckAnswers }): ReactNode {
  const { nextStep, score } = combinedCheck(readings, answers, usePersonToday());
  const { title, message } = words.nextSteps[nextStep];
  const advice = nextStep === 'emergency' ? null : SHORT_OF_EMERGENCY[nextStep];
  const reason = [...(answers.alert ? [] : [words.isConfused]), ...readings.map(describeReading)].join(', ');
  const pressure = readings.find(({ type }) => type === 'bp');
  const listed = readings.filter(({ alertLevel }) => !score || alertLevel !== 'none');

  return (
    <Page
      overline={words.resultOverline}
      title={title}
      footer={advice && <Button label={advice.label} onPress={() => router.push(advice.href)} />}
    >
      {advice ? (
        <Banner tone={advice.tone} title={words.whatNext} message={message} />
      ) : (
        <CriticalCard label={words.emergencyLabel} headline={message} reason={reason} />
      )}
      {pressure && <PreEclampsiaQuestion alert={pressure} />}
      {nextStep === 'urgent' && <PhoneEmergencyButton variant="secondary" />}
      {listed.length > 0 && (
        <>
          <SectionLabel title={score ? words.outsideLimits : words.yourReadings} />
          <Rows>
            {listed.map((reading) => (
              <NamedReadingRow key={reading.id} reading={reading} />
            ))}
          </Rows>
        </>
      )}
      {score && <SectionLabel title={words.score} />}
      {score && <ScoreCard score={score} readings={readings} answers={answers} />}
      <DangerSignsLink />
      <Hint>{score ? words.source : words.noScore}</Hint>
    </Page>
  );
}
