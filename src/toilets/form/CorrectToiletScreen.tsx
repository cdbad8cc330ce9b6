import { isRatedByOthers, type ToiletDetail } from '@halewise/core/toilets/toilet';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useCorrectToiletMutation, useDeleteToiletMutation } from '@/src/api/toilets';
import { copy } from '@/src/i18n/copy';
import { FormPage } from '@/src/ui/form/FormPage';
import { goBack } from '@/src/ui/go-back';
import { RoutedToilet } from '../RoutedToilet';
import { useToiletForm } from './toilet-form';
import { ToiletFields } from './ToiletFields';

const words = copy.toilets.form;

function CorrectionForm({ toilet }: { toilet: ToiletDetail }): ReactNode {
  const { id, name } = toilet;
  const [correctToilet] = useCorrectToiletMutation();
  const [deleteToilet] = useDeleteToiletMutation();
  const form = useToiletForm(toilet);

  async function remove(): Promise<void> {
    await deleteToilet(id).unwrap();
    router.dismissTo('/toilets');
  }

  const deletion = { label: words.delete, question: words.deleteQuestion, run: remove };
  return (
    <FormPage
      overline={name}
      title={words.correct}
      form={form}
      submitLabel={copy.common.save}
      onSubmit={(corrected) =>
        correctToilet({ ...corrected, id })
          .unwrap()
          .then(goBack)
      }
      deletion={isRatedByOthers(toilet) ? undefined : deletion}
    >
      <ToiletFields form={form} />
    </FormPage>
  );
}

export function CorrectToiletScreen(): ReactNode {
  return <RoutedToilet title={words.correct}>{(toilet) => <CorrectionForm toilet={toilet} />}</RoutedToilet>;
}
