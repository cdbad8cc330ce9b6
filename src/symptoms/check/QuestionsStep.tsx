import { reply as replyContract, type CheckInput, type Reply } from '@halewise/core/symptoms/check';
import type { Symptom } from '@halewise/core/symptoms/symptom';
import { useEffect, type ReactNode } from 'react';
import { useFollowUpQuery } from '@/src/api/symptoms';
import { copy } from '@/src/i18n/copy';
import { Button, ButtonRow } from '@/src/ui/Button';
import { Card, Rows } from '@/src/ui/Card';
import { TintedIcon } from '@/src/ui/Icon';
import { QueryView } from '@/src/ui/QueryView';
import { SectionLabel } from '@/src/ui/SectionLabel';
import { Text } from '@/src/ui/Text';
import { useAnnouncement } from '@/src/ui/use-announcement';
import { AnswerRow } from '../result/AnswerRow';
import { AREA_LOOKS } from './area-looks';
import type { Draft } from './draft';
import { StepPage } from './StepPage';

const MAX_QUESTIONS = 6;
const words = copy.symptoms.questions;

function Question({ about, onReply }: { about: Symptom; onReply(reply: Reply): void }): ReactNode {
  return (
    <>
      <Card className="min-h-44 items-center justify-center">
        <TintedIcon {...AREA_LOOKS[about.area]} />
        <Text variant="label" color="accent">
          {about.area === 'background' ? words.aboutBackground : words.aboutSymptom}
        </Text>
        <Text variant="heading" className="text-center">
          {about.name}
        </Text>
      </Card>
      <ButtonRow>
        {replyContract.options.map((reply) => (
          <Button
            key={reply}
            variant="secondary"
            className="grow"
            label={words.replies[reply]}
            onPress={() => onReply(reply)}
          />
        ))}
      </ButtonRow>
    </>
  );
}

interface QuestionsStepProps {
  input: CheckInput;
  answers: Draft['answers'];
  isEmergency: boolean;
  onAnswer(answer: Draft['answers'][number]): void;
  onBack(): void;
  onDone(): void;
}

/** One question at a time, each chosen in the light of the answers so far. A red flag ends them at once. */
export function QuestionsStep({
  input,
  answers,
  isEmergency,
  onAnswer,
  onBack,
  onDone,
}: QuestionsStepProps): ReactNode {
  const hasAskedEnough = isEmergency || answers.length >= MAX_QUESTIONS;
  const query = useFollowUpQuery(input, { skip: hasAskedEnough });
  const isOver = hasAskedEnough || query.currentData?.question === null;
  useAnnouncement(query.currentData?.question?.name);
  useEffect(() => {
    if (isOver) onDone();
  }, [isOver, onDone]);

  return (
    <StepPage
      step="questions"
      title={words.title}
      onBack={onBack}
      footer={<Button variant="quiet" label={words.skip} onPress={onDone} />}
    >
      {!isOver && <SectionLabel title={words.number(answers.length + 1, MAX_QUESTIONS)} />}
      {/* The last question must not stay in view, to be answered twice, while the next one loads. */}
      <QueryView query={{ ...query, data: query.currentData }}>
        {({ question }) =>
          question && <Question about={question} onReply={(reply) => onAnswer({ ...question, reply })} />
        }
      </QueryView>
      {answers.length > 0 && (
        <>
          <SectionLabel title={words.soFar} />
          <Rows>
            {answers.map((answer) => (
              <AnswerRow key={answer.id} answer={answer} />
            ))}
          </Rows>
        </>
      )}
    </StepPage>
  );
}
