import { moodAnswers, moodLog, moodStep, type MoodAnswers, type MoodCheck } from '@halewise/core/pregnancy/mood';
import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useController, useForm, type Control } from 'react-hook-form';
import { useToday } from '@/src/device/use-now';
import { copy } from '@/src/i18n/copy';
import { formatDate, joinDetails } from '@/src/i18n/format';
import { useServices } from '@/src/store/hooks';
import { useEntries, useIsUnsent, useNewId } from '@/src/store/logs/hooks';
import { Card, Rows } from '@/src/ui/Card';
import { Chip } from '@/src/ui/Chip';
import { FieldError } from '@/src/ui/form/field';
import { FormPage } from '@/src/ui/form/FormPage';
import { Grid } from '@/src/ui/Grid';
import { Row } from '@/src/ui/Row';
import { SectionLabel } from '@/src/ui/SectionLabel';
import { Text } from '@/src/ui/Text';
import { DeleteButton } from '../DeleteButton';
import { SelfHarmBanner } from './SelfHarmBanner';

const words = copy.pregnancy.mood;

function MoodQuestion({ control, name }: { control: Control<MoodAnswers>; name: keyof MoodAnswers }): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <Card>
      <Text role="heading" variant="strong">
        {words.questions[name]}
      </Text>
      <Grid columns={2}>
        {words.answers.map((label, score) => (
          <Chip
            key={label}
            role="radio"
            label={label}
            isSelected={field.value === score}
            onPress={() => field.onChange(score)}
          />
        ))}
      </Grid>
      <FieldError message={fieldState.error?.message} />
    </Card>
  );
}

function EarlierAnswer({ check }: { check: MoodCheck }): ReactNode {
  const date = formatDate(check.date);
  return (
    <Row
      title={words.summaries[moodStep(check)]}
      detail={joinDetails(date, useIsUnsent(check.id) && copy.common.waitingToSync)}
      control={
        <DeleteButton log={moodLog} id={check.id} label={words.deleteOne(date)} question={words.deleteQuestion} />
      }
      onPress={() => router.push(`/pregnancy/mood/${check.id}`)}
    />
  );
}

export function MoodScreen(): ReactNode {
  const { logs } = useServices();
  const today = useToday();
  const id = useNewId();
  const earlier = useEntries(moodLog).filter((check) => check.id !== id);
  const form = useForm({ resolver: zodResolver(moodAnswers) });

  async function save(answers: MoodAnswers): Promise<void> {
    await logs.save(moodLog, { id, date: today, ...answers });
    router.replace(`/pregnancy/mood/${id}`);
  }

  return (
    <FormPage title={words.title} subtitle={words.subtitle} form={form} submitLabel={words.submit} onSubmit={save}>
      <MoodQuestion control={form.control} name="lostEnjoyment" />
      <MoodQuestion control={form.control} name="feltLow" />
      <SelfHarmBanner />
      {earlier.length > 0 && (
        <>
          <SectionLabel title={words.history} />
          <Rows>
            {earlier.reverse().map((check) => (
              <EarlierAnswer key={check.id} check={check} />
            ))}
          </Rows>
        </>
      )}
    </FormPage>
  );
}
