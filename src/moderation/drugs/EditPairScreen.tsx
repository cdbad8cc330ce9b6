import type { IngredientPair, InteractionRow } from '@halewise/core/drugs/editor';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { usePairQuery, useRemovePairMutation } from '@/src/api/drug-editor';
import { copy } from '@/src/i18n/copy';
import { goBack } from '@/src/ui/go-back';
import { useToast } from '@/src/ui/overlay/toast';
import { GonePage } from '@/src/ui/page/GonePage';
import { PendingPage } from '@/src/ui/page/PendingPage';
import { PairForm } from './PairForm';
import { pairTitle, signatureOf } from './wording';

const words = copy.drugs.editor.pair;

function EditPair({ pair }: { pair: InteractionRow }): ReactNode {
  const [removePair] = useRemovePairMutation();
  const toast = useToast();

  async function remove(): Promise<void> {
    await removePair(pair).unwrap();
    goBack();
    toast(words.wasRemoved);
  }

  return (
    <PairForm
      pair={pair}
      title={pairTitle(pair)}
      subtitle={pair.edit ? words.changed(signatureOf(pair.edit)) : words.bundled}
      deletion={pair.isRemoved ? undefined : { label: words.remove, question: words.removeQuestion, run: remove }}
    />
  );
}

export function EditPairScreen(): ReactNode {
  const { drugA, drugB } = useLocalSearchParams<IngredientPair>();
  const query = usePairQuery({ drugA, drugB });
  const pair = query.currentData;
  if (pair === null) return <GonePage />;
  return pair ? <EditPair pair={pair} /> : <PendingPage title={pairTitle({ drugA, drugB })} query={query} />;
}
