import type { SymptomCheck } from '@halewise/core/symptoms/check';
import type { ReactNode } from 'react';
import { copy } from '@/src/i18n/copy';
import { Rows } from '@/src/ui/Card';
import { Hint } from '@/src/ui/Hint';
import { Row } from '@/src/ui/Row';
import { SectionLabel } from '@/src/ui/SectionLabel';
import { describeCourse, describePerson } from '../wording';
import { AnswerRow } from './AnswerRow';

const { result: words, who } = copy.symptoms;

/** All that a result rests on. */
export function CheckDetails({ check }: { check: SymptomCheck }): ReactNode {
  return (
    <>
      <SectionLabel title={words.told} />
      <Rows>
        <Row title={check.isForSomeoneElse ? who.someoneElse : who.me} detail={describePerson(check)} />
        {check.symptoms.map((symptom, place) => (
          <Row key={place} title={symptom.name} detail={describeCourse(symptom)} />
        ))}
        {check.answers.map((answer, place) => (
          <AnswerRow key={place} answer={answer} />
        ))}
      </Rows>
      {check.used.length === 0 ? (
        <Hint>{check.isForSomeoneElse ? words.forSomeoneElse : words.usedNothing}</Hint>
      ) : (
        <>
          <SectionLabel title={words.used} />
          <Rows>
            {check.used.map(({ name, detail }, place) => (
              <Row key={place} title={name} detail={detail} />
            ))}
          </Rows>
        </>
      )}
    </>
  );
}
