import type { CheckAnswers } from '@halewise/core/vitals/combined-check';
import type { ReactNode } from 'react';
import { copy } from '@/src/i18n/copy';
import { Rows } from '@/src/ui/Card';
import { TickRow } from '@/src/ui/Tick';

const words = copy.vitals.check;

export function OxygenQuestions({
  answers,
  onChange,
}: {
  answers: CheckAnswers;
  onChange(answers: CheckAnswers): void;
}): ReactNode {
  return (
    <Rows>
      <TickRow
        title={words.onOxygen}
        isTicked={answers.onOxygen === true}
        onChange={(onOxygen) => onChange({ ...answers, onOxygen })}
      />
      <TickRow
        title={words.lowTarget}
        isTicked={answers.spo2Scale === 2}
        onChange={(hasTarget) => onChange({ ...answers, spo2Scale: hasTarget ? 2 : 1 })}
      />
    </Rows>
  );
}
