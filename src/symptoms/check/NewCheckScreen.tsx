import { hasEmergency, redFlagsIn } from '@halewise/core/symptoms/red-flags';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { useDevice } from '@/src/device/context';
import { useIsOnline } from '@/src/store/hooks';
import { useNewId } from '@/src/store/logs/hooks';
import { useDiscardWarning } from '@/src/ui/form/use-discard-warning';
import { confirmedIn, inputOf, type Draft, type Subject } from './draft';
import { emergencySignsFor } from './emergency-signs';
import { Outcome } from './Outcome';
import { QuestionsStep } from './QuestionsStep';
import { STEPS, type Step } from './StepPage';
import { SymptomsStep } from './SymptomsStep';
import { useOwnFindings } from './use-own-findings';
import { useWhoForm } from './use-who-form';
import { WhoStep } from './WhoStep';

export function NewCheckScreen(): ReactNode {
  const device = useDevice();
  const isOnline = useIsOnline();
  const id = useNewId();
  const ownFindings = useOwnFindings();
  const whoForm = useWhoForm(ownFindings);
  const [step, setStep] = useState<Step | 'result'>('who');
  const [subject, setSubject] = useState<Subject | null>(null);
  const [draft, setDraft] = useState<Draft>({ complaints: [], background: [], answers: [] });

  const stepBefore = step === 'result' ? undefined : STEPS[STEPS.indexOf(step) - 1];
  const hasAnswerToUndo = step === 'questions' && draft.answers.length > 0;
  const goBack = useCallback(() => {
    if (hasAnswerToUndo) setDraft((entered) => ({ ...entered, answers: entered.answers.slice(0, -1) }));
    else if (stepBefore) setStep(stepBefore);
  }, [hasAnswerToUndo, stepBefore]);
  useFocusEffect(useCallback(() => stepBefore && device.interceptBack(goBack), [device, stepBefore, goBack]));
  useDiscardWarning(step !== 'result' && draft.complaints.length > 0);

  if (!subject || step === 'who') {
    const start = (given: Subject): void => {
      setSubject(given);
      // They are not on screen to be corrected, and may have been about another person.
      setDraft({ ...draft, answers: [] });
      setStep('symptoms');
    };
    return <WhoStep form={whoForm} onDone={start} />;
  }

  const known = subject.isForSomeoneElse ? subject.maternity : [...subject.maternity, ...ownFindings];
  const flags = redFlagsIn([...known, ...confirmedIn(draft)], subject.age);
  const input = { id, ...inputOf(subject, draft) };

  switch (step) {
    case 'symptoms':
      return (
        <SymptomsStep
          person={subject}
          draft={draft}
          emergencySigns={emergencySignsFor(subject.age, known)}
          isEmergency={hasEmergency(flags)}
          onChange={(picked) => setDraft({ ...picked, answers: [] })}
          onBack={goBack}
          onDone={() => setStep(isOnline && !hasEmergency(flags) ? 'questions' : 'result')}
        />
      );
    case 'questions':
      return (
        <QuestionsStep
          input={input}
          answers={draft.answers}
          isEmergency={hasEmergency(flags)}
          onAnswer={(answer) => setDraft({ ...draft, answers: [...draft.answers, answer] })}
          onBack={goBack}
          onDone={() => setStep('result')}
        />
      );
    case 'result':
      return (
        <Outcome
          input={input}
          person={subject}
          flags={flags}
          symptoms={confirmedIn(draft)}
          onBack={() => setStep('symptoms')}
        />
      );
  }
}
