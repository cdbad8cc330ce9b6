import { combinedCheck, type CheckAnswers } from '@halewise/core/vitals/combined-check';
import type { VitalType, VitalValues } from '@halewise/core/vitals/measures';
import { vitalLog } from '@halewise/core/vitals/reading';
import { useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { judged, type EnteredReading } from '@/src/alerts/judged';
import { copy } from '@/src/i18n/copy';
import { useServices } from '@/src/store/hooks';
import { useMonths } from '@/src/store/logs/hooks';
import { findNewest } from '@/src/store/logs/select';
import { useToast } from '@/src/ui/overlay/toast';
import { problemOf } from '@/src/ui/problem';
import { usePersonToday } from '../use-person';
import { AlertnessStep } from './AlertnessStep';
import { CheckResultPage } from './CheckResultPage';
import { MeasureStep } from './MeasureStep';
import { OxygenQuestions } from './OxygenQuestions';

const STEPS: ('alertness' | VitalType)[] = ['alertness', 'resp', 'spo2', 'bp', 'hr', 'temp'];

/** Walks through a full set. Each reading is saved as it is given, and an emergency cuts the walk short. */
export function UnwellScreen(): ReactNode {
  const { device, store, logs } = useServices();
  const toast = useToast();
  const person = usePersonToday();
  const [place, setPlace] = useState(0);
  const [answers, setAnswers] = useState<CheckAnswers>({ onOxygen: false, spo2Scale: 1 });
  const [readingIds, setReadingIds] = useState<string[]>([]);
  const months = useMonths(vitalLog);
  const readings = readingIds.flatMap((id) => findNewest(months, (reading) => reading.id === id) ?? []);
  const step = STEPS[place];
  const canStepBack = place > 0 && step !== undefined;

  const takesBackKey = useIsFocused() && canStepBack;
  useEffect(
    () => (takesBackKey ? device.interceptBack(() => setPlace(place - 1)) : undefined),
    [device, takesBackKey, place],
  );

  function moveOn(readingsSoFar: VitalValues[], answersSoFar: CheckAnswers): void {
    const isEmergency = combinedCheck(readingsSoFar, answersSoFar, person).nextStep === 'emergency';
    if (isEmergency) device.vibrate('alarm');
    setPlace(isEmergency ? STEPS.length : place + 1);
  }

  function takeAlertness(alert: boolean): void {
    setAnswers({ ...answers, alert });
    moveOn(readings, { ...answers, alert });
  }

  function takeReading(entered: EnteredReading): void {
    const reading = judged(store.getState(), device.now(), entered);
    logs.save(vitalLog, reading).catch((error: unknown) => toast(problemOf(error).message));
    setReadingIds([...new Set([...readingIds, reading.id])]);
    moveOn([...readings.filter(({ id }) => id !== reading.id), reading], answers);
  }

  if (!step) return <CheckResultPage readings={readings} answers={answers} />;
  const header = {
    overline: copy.vitals.check.step(place + 1, STEPS.length),
    onBack: canStepBack ? () => setPlace(place - 1) : undefined,
  };
  if (step === 'alertness') return <AlertnessStep {...header} onAnswer={takeAlertness} />;
  return (
    <MeasureStep
      {...header}
      key={step}
      type={step}
      given={readings.find(({ type }) => type === step)}
      onMeasured={takeReading}
      onSkip={() => moveOn(readings, answers)}
    >
      {step === 'spo2' && <OxygenQuestions answers={answers} onChange={setAnswers} />}
    </MeasureStep>
  );
}
