import { reply as replyContract, type CheckInput } from '@halewise/core/symptoms/check';
import { useEffect, type ReactNode } from 'react';
import { useFollowUpQuery } from '@/src/api/symptoms';
import { copy } from '@/src/i18n/copy';
import { Button, ButtonRow } from '@/src/ui/Button';
import { Card } from '@/src/ui/Card';
import { QueryView } from '@/src/ui/QueryView';
import { SectionLabel } from '@/src/ui/SectionLabel';
import { Text } from '@/src/ui/Text';
import { useAnnouncement } from '@/src/ui/use-announcement';
import type { Draft } from './draft';
import { StepPage } from './StepPage';

const MAX_QUESTIONS = 6;
const words = copy.symptoms.questions;

interface QuestionsStepProps {
  input: CheckInput;
  answered: number;
  isEmergency: boolean;
  onAnswer(answer: Draft['answers'][number]): void;
  onUndo(): void;
  onBack(): void;
  onDone(): void;
}

/** One question at a time, each chosen in the light of the answers so far. A red flag ends them at once. */
export function QuestionsStep({
  input,
  answered,
  isEmergency,
  onAnswer,
  onUndo,
  onBack,
  onDone,
}: QuestionsStepProps): ReactNode {
  const hasAskedEnough = isEmergency || answered >= MAX_QUESTIONS;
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
      onBack={answered > 0 ? onUndo : onBack}
      footer={<Button variant="quiet" label={words.skip} onPress={onDone} />}
    >
      {!isOver && <SectionLabel title={words.number(answered + 1, MAX_QUESTIONS)} />}
      {/* The last question must not stay in view, to be answered twice, while the next one loads. */}
      <QueryView query={{ ...query, data: query.currentData }}>
        {({ question }) =>
          question && (
            <>
              <Card className="min-h-32 justify-center">
                <Text variant="label" color="accent">
                  {question.area === 'background' ? words.aboutBackground : words.aboutSymptom}
                </Text>
                <Text variant="heading">{question.name}</Text>
              </Card>
              <ButtonRow>
                {replyContract.options.map((reply) => (
                  <Button
                    key={reply}
                    variant="secondary"
                    className="grow"
                    label={words.replies[reply]}
                    onPress={() => onAnswer({ ...question, reply })}
                  />
                ))}
              </ButtonRow>
            </>
          )
        }
      </QueryView>
    </StepPage>
  );
}
