import type { SymptomCheck } from '@halewise/core/symptoms/check';
import { useLocalSearchParams } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useDeleteCheckMutation, usePastCheckQuery } from '@/src/api/symptoms';
import { useNow } from '@/src/device/use-now';
import { copy } from '@/src/i18n/copy';
import { formatMoment } from '@/src/i18n/format';
import { goBack } from '@/src/ui/go-back';
import { useToast } from '@/src/ui/overlay/toast';
import { useConfirm } from '@/src/ui/overlay/use-confirm';
import { GonePage } from '@/src/ui/page/GonePage';
import { Page } from '@/src/ui/page/Page';
import { problemOf } from '@/src/ui/problem';
import { QueryView } from '@/src/ui/QueryView';
import { RoundButton } from '@/src/ui/RoundButton';
import { useAction } from '@/src/ui/use-action';
import { CheckDetails } from './result/CheckDetails';
import { Disclaimer } from './result/Disclaimer';
import { ResultPage } from './result/ResultPage';

const words = copy.symptoms;

function DeleteButton({ check }: { check: SymptomCheck }): ReactNode {
  const confirm = useConfirm();
  const toast = useToast();
  const [deleteCheck] = useDeleteCheckMutation();
  const remove = useAction(async () => {
    if (!(await confirm(words.deletion.question))) return;
    await deleteCheck(check.id).unwrap();
    toast(words.deletion.done);
    goBack();
  });
  return <RoundButton icon={Trash} label={words.deletion.label} onPress={remove.run} />;
}

export function PastCheckScreen(): ReactNode {
  const query = usePastCheckQuery(useLocalSearchParams<{ id: string }>().id);
  const now = useNow();
  const check = query.currentData;

  if (problemOf(query.error).code === 'not_found') return <GonePage />;
  if (!check) {
    return (
      <Page title={words.title}>
        <QueryView query={query}>{() => null}</QueryView>
        <Disclaimer />
      </Page>
    );
  }
  return (
    <ResultPage
      overline={formatMoment(check.createdAt, now)}
      actions={<DeleteButton check={check} />}
      result={check.result}
      person={check}
      symptoms={check.symptoms}
    >
      <CheckDetails check={check} />
    </ResultPage>
  );
}
